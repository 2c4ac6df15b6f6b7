import { z } from 'zod';

import { sumStatsByDate } from '@/domain/learner/daily-stat';
import type { Learner } from '@/domain/learner/learner';
import { sumXp } from '@/domain/progress/day-totals';
import { recordWordAnswer } from '@/domain/scoring/record-answer';
import type { Services } from '@/services/services';
import type { AccountStore } from '@/stores/account/account-store';

/** A phone whose stores are open, without screens. */
export type OpenPhone = { services: Services; accountStore: AccountStore };

export function getStores({ accountStore }: OpenPhone): ReturnType<AccountStore['getState']> {
  return accountStore.getState();
}

export function getLearner(phone: OpenPhone): Learner {
  return getStores(phone).learnerStore.getState().learner;
}

export function getTotalXp(phone: OpenPhone): number {
  return sumXp(sumStatsByDate(getLearner(phone).dailyStats.getAll()));
}

/** Answers a vocabulary question, which earns 10 XP when correct and 2 when wrong. Returns the attempt's id. */
export function answerWord(phone: OpenPhone, wordId: string, isCorrect = true): string {
  const { getNow, createId } = phone.services;
  const answer = { wordId, isCorrect, mode: 'episode', durationMs: 5_000, isHintUsed: false } as const;
  const edits = recordWordAnswer(getLearner(phone), answer, { now: getNow(), createId });
  getStores(phone).learnerStore.edit(edits);
  return edits.attempts?.[0]?.id ?? '';
}

/** Syncs the phones one after another. */
export async function syncPhones(...phones: OpenPhone[]): Promise<void> {
  for (const { accountStore } of phones) {
    await accountStore.getState().syncStore.requestSync();
  }
}

/** Reads the ids in one of the signed-in learner's collections on the server. */
export async function listRemoteIds(phone: OpenPhone, name: string): Promise<string[]> {
  const uid = getStores(phone).user?.uid ?? '';
  const { epoch } = getLearner(phone).syncState;
  const page = await phone.services.remoteDatabase.readPage({ uid, epoch, name, cursor: undefined, pageSize: 10_000 });
  return page.documents.map((document) => z.object({ id: z.string() }).parse(document).id).sort();
}
