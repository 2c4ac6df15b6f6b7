import { Card } from '@/components/ui/card';
import { SECTION_STYLES } from '@/constants/sections';
import { calculateAccuracy } from '@/domain/learner/daily-stat';
import type { ProgressData } from '@/domain/progress/progress-data';
import { formatNumber, formatPercent } from '@/domain/text/format';

import { MeterRow } from './meter-row';

export function SectionsCard({ sections }: Pick<ProgressData, 'sections'>) {
  return (
    <Card label="Accuracy by section · 30 days">
      {sections.map(({ section, ...tally }) => (
        <MeterRow
          key={section}
          title={section === 'vocabulary' ? 'Vocabulary' : SECTION_STYLES[section].title}
          detail={
            tally.items === 0 ? 'No answers yet' : `${formatNumber(tally.correct)} of ${formatNumber(tally.items)}`
          }
          value={formatPercent(calculateAccuracy(tally))}
          share={calculateAccuracy(tally) ?? 0}
        />
      ))}
    </Card>
  );
}
