import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { bundledContent } from './bundled-content';
import { createNetworkService } from './network';
import { createRemoteContent } from './content/remote-content';
import { createDeviceRecordings } from './recordings/device-recordings';
import { deviceReminders } from './reminders/device-reminders';
import { deviceShare } from './share/device-share';
import type { Services } from './services';
import { deviceSpeech } from './speech/device-speech';

/** The real implementation of every service. */
export function createDeviceServices(): Services {
  return {
    getNow: () => new Date(),
    createId: randomUUID,
    storage: AsyncStorage,
    bundledContent,
    network: createNetworkService(),
    speech: deviceSpeech,
    recordings: createDeviceRecordings(),
    remoteContent: createRemoteContent(undefined as never),
    functions: { call: () => Promise.reject(new Error('Not connected')) },
    share: deviceShare,
    reminders: deviceReminders,
    communityUrl: process.env.EXPO_PUBLIC_COMMUNITY_URL,
    sharePageUrl: '',
  };
}
