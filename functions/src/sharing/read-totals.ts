import { addDays, parseISO, subDays } from 'date-fns';
import { AggregateField, type Query } from 'firebase-admin/firestore';

import { toLocalDate, type LocalDate } from '@/domain/calendar/local-date';
import { dailyStatSchema, sumStatsByDate } from '@/domain/learner/daily-stat';
import { calculateStreak, joinCurrentRuns, streakSchema } from '@/domain/streak/calculate-streak';

import { getUserReference } from '../user-data';

const RECENT_DAY_COUNT = 14;

export async function readTotalXp(uid: string, epoch: number): Promise<number> {
  const snapshot = await queryStats(uid, epoch)
    .aggregate({ xp: AggregateField.sum('xp') })
    .get();
  return snapshot.data().xp;
}

/** The streak that a device pushed can be stale, so it only supplies the days before those that are read here. */
export async function readCurrentStreak(uid: string, epoch: number, today: LocalDate): Promise<number> {
  const [statsSnapshot, streakSnapshot] = await Promise.all([
    queryStats(uid, epoch)
      .where('date', '>', toLocalDate(subDays(parseISO(today), RECENT_DAY_COUNT)))
      // The learner's date can be ahead of `today` when their time zone is unknown or outdated.
      .where('date', '<=', toLocalDate(addDays(parseISO(today), 1)))
      .get(),
    getUserReference(uid).collection('streak').doc('current').get(),
  ]);
  const stats = statsSnapshot.docs.flatMap((document) => dailyStatSchema.safeParse(document.data()).data ?? []);
  const pushedStreak =
    streakSnapshot.get('epoch') === epoch ? streakSchema.safeParse(streakSnapshot.data()).data : undefined;
  return joinCurrentRuns(calculateStreak(sumStatsByDate(stats), today), pushedStreak);
}

function queryStats(uid: string, epoch: number): Query {
  return getUserReference(uid).collection('dailyStats').where('epoch', '==', epoch);
}
