import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { formatLevel } from '@/domain/content/level';
import type { ProgressData } from '@/domain/progress/progress-data';
import { bindCounts } from '@/domain/text/bind-counts';
import { formatNumber } from '@/domain/text/format';

import { MeterRow } from './meter-row';

export function MasteryCard({ masteries, currentLevel }: Pick<ProgressData, 'masteries' | 'currentLevel'>) {
  const [isExpanded, setIsExpanded] = useState(false);
  const shownMasteries = masteries.filter(
    ({ level, masteredCount, learningCount }) =>
      isExpanded || level === currentLevel || masteredCount + learningCount > 0,
  );
  return (
    <Card label="Words mastered">
      {shownMasteries.map(({ level, wordCount, masteredCount, learningCount }) => (
        <MeterRow
          key={level}
          title={formatLevel(level)}
          detail={bindCounts(
            `${formatNumber(masteredCount)} of ${formatNumber(wordCount)} · ${formatNumber(learningCount)} learning`,
          )}
          // Rounded down, so that 50% and 100% appear only together with their milestones.
          value={`${Math.floor((100 * masteredCount) / wordCount)}%`}
          share={masteredCount / wordCount}
          secondaryShare={learningCount / wordCount}
        />
      ))}
      <Text variant="caption" color="textMuted" className="mt-1">
        A word is mastered once its reviews are 21 days apart, so this takes a few weeks to move.
      </Text>
      {shownMasteries.length < masteries.length && (
        <Button label="Show all levels" variant="plain" onPress={() => setIsExpanded(true)} className="-mb-2" />
      )}
    </Card>
  );
}
