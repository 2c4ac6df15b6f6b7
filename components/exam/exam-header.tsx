import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PageHeader } from '@/components/layout/page-header';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';

type ExamHeaderProps = {
  title: string;
  subtitle: string;
  /** From 0 to 1. */
  progress: number;
  onExit: () => void;
  accessory: ReactNode;
};

/** The fixed header of a timed test. */
export function ExamHeader({ title, subtitle, progress, onExit, accessory }: ExamHeaderProps) {
  return (
    <View className="pb-3">
      <PageHeader exit="close" onExit={onExit} accessory={accessory}>
        <Text role="heading" variant="bodyBold" maxFontSizeMultiplier={1.2}>
          {title}
        </Text>
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.2}>
          {subtitle}
        </Text>
      </PageHeader>
      <ProgressBar progress={progress} label="Questions answered" className="mx-5" />
    </View>
  );
}
