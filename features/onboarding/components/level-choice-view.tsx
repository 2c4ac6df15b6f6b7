import { useEffect, useState } from 'react';
import { BackHandler } from 'react-native';

import { ModalFooter, Page } from '@/components/layout/page';
import { PageHeader } from '@/components/layout/page-header';
import { LevelPicker } from '@/components/level-picker';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { EXAM_LEVELS, formatLevel, type ExamLevel } from '@/domain/content/level';

export function LevelChoiceView({ onBack, onConfirm }: { onBack: () => void; onConfirm: (level: ExamLevel) => void }) {
  const [level, setLevel] = useState<ExamLevel>(1);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);

  const footer = (
    <ModalFooter>
      <Button label={`Start at ${formatLevel(level)}`} onPress={() => onConfirm(level)} />
    </ModalFooter>
  );
  return (
    <Page header={<PageHeader exit="back" title="Choose your level" onExit={onBack} />} footer={footer}>
      <Text color="textMuted">
        Pick the exam that you are preparing for. You can change it later and keep your progress.
      </Text>
      <LevelPicker levels={EXAM_LEVELS} selectedLevel={level} onSelect={setLevel} />
    </Page>
  );
}
