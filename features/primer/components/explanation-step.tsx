import { ModalFooter, Page } from '@/components/layout/page';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import type { PrimerExplanation } from '@/domain/primer/primer-step';

import { ExampleRow } from './example-row';
import type { StepProps } from './step-props';

export function ExplanationStep({ step, header, notice, onNext }: StepProps & { step: PrimerExplanation }) {
  const footer = (
    <ModalFooter>
      <Button label="Got it" onPress={onNext} />
    </ModalFooter>
  );
  return (
    <Page header={header} footer={footer}>
      {notice}
      <Text role="heading" variant="title">
        {step.title}
      </Text>
      <Text color="textMuted">{step.text}</Text>
      <ListCard>
        {step.examples.map((example) => (
          <ExampleRow key={example.word.hanzi} {...example} />
        ))}
      </ListCard>
    </Page>
  );
}
