import { View } from 'react-native';

import { ModalFooter, Page } from '@/components/layout/page';
import { Button } from '@/components/ui/button';
import { StampedSeal } from '@/components/ui/seal';
import { Text } from '@/components/ui/text';

const MIN_ACCURACY_WITHOUT_RETRY = 0.6;

export type SummaryContent = {
  emblem: string;
  title: string;
  action?: { label: string; onPress: () => void };
  /** Offered in place of `action` after a weak result. */
  onRetry?: () => void;
};

type PrimerSummaryProps = SummaryContent & { verdicts: boolean[]; onClose: () => void };

export function PrimerSummary({ emblem, title, action, verdicts, onRetry, onClose }: PrimerSummaryProps) {
  const correctCount = verdicts.filter(Boolean).length;
  const shouldRetry = onRetry && correctCount < MIN_ACCURACY_WITHOUT_RETRY * verdicts.length;
  const mainAction = shouldRetry ? { label: 'Try again', onPress: onRetry } : action;
  const footer = (
    <ModalFooter>
      {mainAction && <Button {...mainAction} />}
      <Button label="Done" variant={mainAction ? 'secondary' : 'primary'} onPress={onClose} />
    </ModalFooter>
  );
  return (
    <Page footer={footer}>
      <View className="grow justify-center gap-2 py-6">
        <StampedSeal character={emblem} />
        <Text role="heading" variant="display" className="mt-4 text-center">
          {title}
        </Text>
        <Text variant="large" color="textMuted" className="text-center">
          {`${correctCount} of ${verdicts.length} correct`}
        </Text>
      </View>
    </Page>
  );
}
