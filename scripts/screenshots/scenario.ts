import type { Page } from 'playwright-core';

import { MONTHS_OF_HISTORY, simulateLearner } from '@/dev/seed/simulate-learner';
import { content } from '@/dev/testing/fixtures';
import { toLocalDate } from '@/domain/calendar/local-date';
import { mergeBatches, type Edits } from '@/domain/learner/learner';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/learner/settings';
import type { SessionItem, SessionMode } from '@/domain/session/session';

/** A Saturday afternoon. */
export const SCREENSHOT_TIME = new Date('2027-01-16T15:00:00');

export type Scenario = {
  /** What the guest has stored at launch. Without it the app opens as a fresh install. */
  seed?: Edits;
  /** `capture` saves the screen in both themes and at every requested size. */
  run: (page: Page, capture: (name: string) => Promise<void>) => Promise<void>;
};

export function seedNewLearner(settings: Partial<Settings> = {}, edits: Edits = {}): Edits {
  return mergeBatches({ documents: { settings: { ...DEFAULT_SETTINGS, isOnboarded: true, ...settings } } }, edits);
}

export function seedExperiencedLearner(edits: Edits = {}): Edits {
  return mergeBatches(simulateLearner(MONTHS_OF_HISTORY, content, SCREENSHOT_TIME), edits);
}

/** A session that opens at launch on the first of `items`. */
export function createSessionSeed(
  items: SessionItem[],
  mode: SessionMode = { kind: 'retry', wordIds: [], exerciseIds: [] },
): Edits {
  return {
    documents: {
      session: {
        id: 'screenshot',
        mode,
        episodeDate: mode.kind === 'episode' ? toLocalDate(SCREENSHOT_TIME) : undefined,
        items,
        index: 0,
        outcomes: [],
        canListen: true,
      },
    },
  };
}
