import { format } from 'date-fns';
import { millisecondsInDay } from 'date-fns/constants';

import type { IconName } from '@/components/ui/icon';
import type { Tone } from '@/constants/theme';
import { DAILY_MODEL_REQUEST_LIMIT } from '@/domain/writing/grade-request';
import type { FailureReason, WritingGrade } from '@/domain/writing/writing-grade';
import { useIsOnline } from '@/stores/hooks/use-is-online';
import { useNow } from '@/stores/hooks/use-now';
import { useStores } from '@/stores/stores';

/** A state without an `icon` shows a spinner. */
type StatusDescription = { title: string; message: string; tone: Tone; icon?: IconName };

const FAILURE_MESSAGES: Record<Exclude<FailureReason, 'quota'>, string> = {
  error: 'Something went wrong with the grader. Your answer is saved, and XP comes with the grade.',
  timeout: 'The grader took too long. Your answer is saved, and XP comes with the grade.',
  'unknown-exercise': 'The grader cannot find this question. Your answer is saved.',
};

/** `grade` is undefined where a synced mock refers to an answer that another device has not sent yet. */
export function useStatusDescription(grade: WritingGrade | undefined): StatusDescription {
  const now = useNow();
  const isSignedIn = useStores().learnerStore.accountId !== null;
  const isOnline = useIsOnline();
  if (!grade) {
    return describePending('phone-portrait-outline', 'This answer is on the device where you wrote it.');
  }
  if (grade.status === 'failed') {
    return describeFailure(grade.failureReason ?? 'error', now);
  }
  if (!isSignedIn) {
    return describePending('person-outline', 'Your answer is saved and will be graded after you sign in.');
  }
  if (!isOnline) {
    return describePending(
      'cloud-offline-outline',
      'Your answer is saved and will be graded when you are back online.',
    );
  }
  return { title: 'Pending', message: 'Grading now. You can go on, and find it in Writing history.', tone: 'primary' };
}

function describePending(icon: IconName, message: string): StatusDescription {
  return { title: 'Pending', message, tone: 'reward', icon };
}

function describeFailure(reason: FailureReason, now: Date): StatusDescription {
  if (reason !== 'quota') {
    return { title: 'Grading failed', message: FAILURE_MESSAGES[reason], tone: 'danger', icon: 'alert-circle-outline' };
  }
  const resetTime = format(Math.ceil(now.getTime() / millisecondsInDay) * millisecondsInDay, 'p');
  return {
    title: 'Daily limit reached',
    message: `You get ${DAILY_MODEL_REQUEST_LIMIT} AI grades a day, renewed at ${resetTime}. Your answer is saved: retry after that.`,
    tone: 'reward',
    icon: 'hourglass-outline',
  };
}
