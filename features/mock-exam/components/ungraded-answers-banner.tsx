import { Banner } from '@/components/ui/banner';
import type { MockReport } from '@/domain/exam/mock-report';
import { formatCount } from '@/domain/text/format';
import { markPending } from '@/domain/writing/writing-grade';
import { useLearner } from '@/stores/hooks/use-learner';
import { useStores } from '@/stores/stores';

/** Says what the missing grades of a report wait for, with the action that gets them. */
export function UngradedAnswersBanner({ report: { result, ungradedCount } }: { report: MockReport }) {
  const { learnerStore, modalStore } = useStores();
  const writingGrades = useLearner((learner) => learner.writingGrades);
  const failedGrades = result.answers
    .flatMap(({ gradedAttemptId }) => writingGrades.get(gradedAttemptId ?? '') ?? [])
    .filter((grade) => grade.status === 'failed');

  if (failedGrades.length > 0) {
    return (
      <Banner
        tone="danger"
        icon="alert-circle-outline"
        message={`${formatCount(failedGrades.length, 'written answer')} could not be graded.`}
        action={{ label: 'Retry', onPress: () => learnerStore.edit({ writingGrades: failedGrades.map(markPending) }) }}
      />
    );
  }
  const countText = `${formatCount(ungradedCount, 'written answer')} not graded yet.`;
  if (learnerStore.accountId === null) {
    const action = { label: 'Sign in', onPress: () => modalStore.open({ name: 'sign-in' }) };
    return <Banner icon="person-outline" message={`${countText} Grading needs an account.`} action={action} />;
  }
  return <Banner icon="time-outline" message={`${countText} Your score updates when the grades arrive.`} />;
}
