import type { ReactNode } from 'react';

import { Emblem } from '@/components/ui/emblem';
import { ListRow } from '@/components/ui/list-row';
import { ProgressBar } from '@/components/ui/progress-bar';
import { SECTION_STYLES } from '@/constants/sections';
import type { ColorName } from '@/constants/theme';
import type { ExamSection } from '@/domain/content/exercise';
import { TARGET_SCORE } from '@/domain/exam/score-mock';

/** `accuracy` is from 0 to 1. */
export function getAccuracyColor(accuracy: number): ColorName {
  return accuracy * 100 < TARGET_SCORE ? 'accent' : 'primary';
}

type SectionRowProps = {
  section: ExamSection;
  value?: string;
  subtitle?: string;
  /** From 0 to 1. The row has no bar without it. */
  progress?: number;
  trailing?: ReactNode;
  onPress?: () => void;
};

/** A `ListCard` row for a section of the exam. */
export function SectionRow({ section, progress, ...rowProps }: SectionRowProps) {
  const { title, emblem, tone } = SECTION_STYLES[section];
  return (
    <ListRow title={title} leading={<Emblem character={emblem} tone={tone} />} {...rowProps}>
      {progress !== undefined && <ProgressBar progress={progress} label={title} color={getAccuracyColor(progress)} />}
    </ListRow>
  );
}
