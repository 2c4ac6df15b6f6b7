import { View } from 'react-native';

import { ModalFooter, Page } from '@/components/layout/page';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { StampedSeal } from '@/components/ui/seal';
import { Text } from '@/components/ui/text';

import { isPassingResult } from '../is-passing-result';

export type SummaryContent = {
  emblem: string;
  title: string;
  action?: { label: string; onPress: () => void };
  /** Offered in place of the seal and `action` after a failing result. */
  onRetry?: () => void;
};

type PrimerSummaryProps = SummaryContent & { verdicts: boolean[]; onClose: () => void };

export function PrimerSummary({ emblem, title, action, verdicts, onRetry, onClose }: PrimerSummaryProps) {
  const scoreText = `${verdicts.filter(Boolean).length} of ${verdicts.length} correct`;
  const shouldRetry = onRetry && !isPassingResult(verdicts);
  const mainAction = shouldRetry ? { label: 'Try again', onPress: onRetry } : action;
  const footer = (
    <ModalFooter>
      {mainAction && <Button {...mainAction} />}
      <Button label="Done" variant={mainAction ? 'secondary' : 'primary'} onPress={onClose} />
    </ModalFooter>
  );
  if (shouldRetry) {
    return (
      <Page footer={footer}>
        <EmptyState
          character={emblem}
          title={scoreText}
          message="New sounds take a few tries. Go through the lesson once more before you move on."
        />
      </Page>
    );
  }
  return (
    <Page footer={footer}>
      <View className="grow justify-center gap-2 py-6">
        <StampedSeal character={emblem} />
        <Text role="heading" variant="display" className="mt-4 text-center">
          {title}
        </Text>
        <Text variant="large" color="textMuted" className="text-center">
          {scoreText}
        </Text>
      </View>
    </Page>
  );
}
