import { randomUUID } from 'node:crypto';

import { createContent } from '@/domain/content/content';
import type { Word } from '@/domain/content/word';
import { createDailyStat, type DailyStat } from '@/domain/learner/daily-stat';
import { applyEdits, createEmptyLearner, type Edits, type Learner } from '@/domain/learner/learner';
import { createRandom } from '@/domain/random/random';
import { createNewCard, type Card } from '@/domain/review/card';
import type { SessionContext } from '@/domain/session/answer-item';
import type { Session, SessionItem } from '@/domain/session/session';
import { bundledContent } from '@/services/bundled-content';

import { TEST_START_TIME } from './test-services';

/** The real bundled content. */
export const content = createContent(bundledContent);

/** Returns the lowest-level word with this spelling. */
export function getWord(hanzi: string): Word {
  const word = content.findWord(content.findWordIdsByHanzi(hanzi)[0] ?? '');
  if (!word) {
    throw new Error(`No word is spelled "${hanzi}"`);
  }
  return word;
}

export function createCard(fields: Partial<Card> = {}): Card {
  return { ...createNewCard(getWord('你好').id, TEST_START_TIME), ...fields };
}

export function createStat(date: string, fields: Partial<DailyStat> = {}): DailyStat {
  return { ...createDailyStat(`${date}_fixture`, date, 20), ...fields };
}

export function createLearner(edits: Edits = {}): Learner {
  return applyEdits(createEmptyLearner('replica'), edits, TEST_START_TIME);
}

export function createRuleContext(fields: Partial<SessionContext> = {}): SessionContext {
  return {
    learner: createLearner(),
    content,
    now: TEST_START_TIME,
    random: createRandom('test'),
    createId: randomUUID,
    canListen: true,
    isSignedIn: false,
    ...fields,
  };
}

export function createSession(items: SessionItem[], fields: Partial<Session> = {}): Session {
  return { id: 'session', mode: { kind: 'episode' }, items, index: 0, outcomes: [], canListen: true, ...fields };
}
