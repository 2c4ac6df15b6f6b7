import { randomUUID } from 'node:crypto';

import { bundledContent } from '@/services/bundled-content';
import type { Services } from '@/services/services';

import { createMemoryAuth, createUnreachableDatabase } from './memory-account';
import { createMemoryRemoteContent } from './memory-remote-content';
import { createMemoryStorage, type MemoryStorage } from './memory-storage';

/** A Monday morning. */
export const TEST_START_TIME = new Date('2027-01-11T09:00:00');

export type TestServices = Services & {
  storage: MemoryStorage;
  /** The clock stands still between calls. */
  setNow: (time: Date) => void;
  setOnline: (isOnline: boolean) => void;
};

/** Services for one simulated phone: the real content, a voice that finishes at once, and no server. */
export function createTestServices(overrides: Partial<TestServices> = {}): TestServices {
  const networkListeners = new Set<() => void>();
  let now = TEST_START_TIME;
  let isOnline = true;
  return {
    getNow: () => now,
    setNow: (time) => {
      now = time;
    },
    createId: randomUUID,
    storage: createMemoryStorage(),
    bundledContent,
    network: {
      isOnline: () => isOnline,
      subscribe: (listener) => {
        networkListeners.add(listener);
        return () => networkListeners.delete(listener);
      },
    },
    setOnline: (value) => {
      isOnline = value;
      networkListeners.forEach((listener) => listener());
    },
    speech: { hasMandarinVoice: async () => true, speak: async () => {} },
    recordings: { play: async () => {}, cache: async () => {} },
    remoteContent: createMemoryRemoteContent(),
    auth: createMemoryAuth(),
    requestGoogleIdToken: undefined,
    subscribeToLinks: () => () => {},
    remoteDatabase: createUnreachableDatabase(),
    functions: { call: (name) => Promise.reject(new Error(`No server answers the function "${name}"`)) },
    share: { canShareImageWithLink: true, shareImage: async () => {}, shareText: async () => {} },
    reminders: { hasPermission: async () => true, requestPermission: async () => true, schedule: async () => {} },
    communityUrl: 'https://community.example',
    sharePageUrl: 'https://share.example/p',
    ...overrides,
  };
}
