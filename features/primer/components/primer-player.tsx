import { useState } from 'react';

import { PageHeader } from '@/components/layout/page-header';
import { ProgressBar } from '@/components/ui/progress-bar';
import type { PrimerStep } from '@/domain/primer/primer-step';
import { useHasMandarinVoice } from '@/stores/hooks/use-has-mandarin-voice';
import { useStores } from '@/stores/stores';

import { isPassingResult } from '../is-passing-result';
import { ExplanationStep } from './explanation-step';
import { NoVoiceNotice } from './no-voice-notice';
import { PrimerSummary, type SummaryContent } from './primer-summary';
import { QuestionStep } from './question-step';

type PrimerPlayerProps = {
  steps: PrimerStep[];
  summary: SummaryContent;
  onPass?: () => void;
};

export function PrimerPlayer({ steps, summary, onPass }: PrimerPlayerProps) {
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
      if (stepIndex === steps.length - 1 && isPassingResult(Object.values(verdicts))) {
        onPass?.();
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
