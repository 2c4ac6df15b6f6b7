import type { ExamLevel } from '@/domain/content/level';
import { listDrillPool } from '@/domain/exam/pick-exercises';
import type { Settings } from '@/domain/learner/settings';
import type { SessionItem } from '@/domain/session/session';
import { createExerciseItem } from '@/domain/session/session-items';

import { launchWithGuest } from './app-driver';
import { content, createSession, getWord } from './fixtures';
import type { TestServices } from './test-services';

/** The correct option is 朋友. */
export const WORD_QUESTION: SessionItem = {
  kind: 'word-question',
  wordId: getWord('朋友').id,
  form: 'meaning-to-hanzi',
  optionWordIds: ['朋友', '苹果', '医院', '电影'].map((hanzi) => getWord(hanzi).id),
};

export function findDrillItem(level: ExamLevel, type: string): SessionItem {
  return createExerciseItem(listDrillPool(content, level).find((exercise) => exercise.type === type)?.id ?? '');
}

export function launchEpisode(items: SessionItem[], settings: Partial<Settings> = {}, services?: TestServices) {
  return launchWithGuest({ settings, documents: { session: createSession(items) } }, services);
}
