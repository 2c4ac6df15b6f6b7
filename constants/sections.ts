import type { ExamSection } from '@/domain/content/exercise';

import type { Tone } from './theme';

export const SECTION_STYLES: Record<ExamSection, { title: string; emblem: string; tone: Tone }> = {
  listening: { title: 'Listening', emblem: '听', tone: 'accent' },
  reading: { title: 'Reading', emblem: '读', tone: 'primary' },
  writing: { title: 'Writing', emblem: '写', tone: 'reward' },
};
