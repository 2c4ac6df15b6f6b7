import { Text } from '@/components/ui/text';
import { useStores } from '@/stores/stores';

/** Shown before an answer that goes to the grader is submitted. */
export function GraderNotice() {
  const isSignedIn = useStores().learnerStore.accountId !== null;
  return (
    <Text variant="caption" color="textMuted" className="text-center">
      {isSignedIn
        ? 'Your text is sent to an AI service for grading.'
        : 'Your text stays on this phone until you sign in. It is then sent to an AI service for grading.'}
    </Text>
  );
}
