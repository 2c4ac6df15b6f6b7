import { useState } from 'react';
import { View } from 'react-native';

import { ModalFooter, Page } from '@/components/layout/page';
import { PageHeader } from '@/components/layout/page-header';
import { Button } from '@/components/ui/button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { StampedSeal } from '@/components/ui/seal';
import { Text } from '@/components/ui/text';
import type { PrimerStep } from '@/domain/primer/primer-step';
import { useHasMandarinVoice } from '@/stores/hooks/use-has-mandarin-voice';
import { useStores } from '@/stores/stores';

import { ExplanationStep } from './explanation-step';
import { NoVoiceNotice } from './no-voice-notice';
import { QuestionStep } from './question-step';

type PrimerPlayerProps = {
  steps: PrimerStep[];
  summary: { emblem: string; title: string; action?: { label: string; onPress: () => void } };
  onFinish?: () => void;
};

export function PrimerPlayer({ steps, summary, onFinish }: PrimerPlayerProps) {
  const { close } = useStores().modalStore;
  const hasVoice = useHasMandarinVoice();
  const [isMuted, setIsMuted] = useState(false);
  const [stepIndex, setStepIndex] = useState(0);
  const [verdicts, setVerdicts] = useState<Record<number, boolean>>({});
  const step = steps[stepIndex];
  if (!step) {
    return <PrimerSummary {...summary} verdicts={Object.values(verdicts)} onClose={close} />;
  }

  const stepProps = {
    header: (
      <PageHeader exit="close" onExit={close}>
        <ProgressBar progress={(stepIndex + Number(stepIndex in verdicts)) / steps.length} label="Lesson progress" />
      </PageHeader>
    ),
    notice: !hasVoice && stepIndex === 0 && <NoVoiceNotice />,
    onNext: () => {
      setStepIndex(stepIndex + 1);
      if (stepIndex === steps.length - 1) {
        onFinish?.();
      }
    },
  };
  return step.kind === 'explanation' ? (
    <ExplanationStep key={stepIndex} step={step} {...stepProps} />
  ) : (
    <QuestionStep
      key={stepIndex}
      step={step}
      canListen={hasVoice && !isMuted}
      onStopListening={() => setIsMuted(true)}
      onAnswer={(isCorrect) => setVerdicts({ ...verdicts, [stepIndex]: isCorrect })}
      {...stepProps}
    />
  );
}

type PrimerSummaryProps = PrimerPlayerProps['summary'] & { verdicts: boolean[]; onClose: () => void };

function PrimerSummary({ emblem, title, action, verdicts, onClose }: PrimerSummaryProps) {
  const footer = (
    <ModalFooter>
      {action && <Button {...action} />}
      <Button label="Done" variant={action ? 'secondary' : 'primary'} onPress={onClose} />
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
          {`${verdicts.filter(Boolean).length} of ${verdicts.length} correct`}
        </Text>
      </View>
    </Page>
  );
}
