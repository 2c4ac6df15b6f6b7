import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { ColorName } from '@/constants/theme';
import { toLocalDate } from '@/domain/calendar/local-date';
import { formatLevel, type ExamLevel } from '@/domain/content/level';
import type { TimelineEntry } from '@/domain/study-plan/build-timeline';
import { PLANNED_MOCK_COUNT } from '@/domain/study-plan/schedule-mocks';
import { bindCounts } from '@/domain/text/bind-counts';
import { formatCount } from '@/domain/text/format';
import { formatUnitTitle } from '@/domain/unit-path/build-path';

import { formatPlanDate } from '../format-plan-date';

const MARKERS: Record<TimelineEntry['kind'], { icon: IconName; color: ColorName; className: string }> = {
  checkpoint: { icon: 'flag', color: 'primary', className: 'bg-primary-soft' },
  mock: { icon: 'document-text', color: 'rewardText', className: 'bg-reward-soft' },
  exam: { icon: 'school', color: 'onSeal', className: 'bg-seal' },
};

export function TimelineCard({ entries, level, now }: { entries: TimelineEntry[]; level: ExamLevel; now: Date }) {
  return (
    <Card label="Schedule">
      <View className="pt-1">
        {entries.map((entry, index) => {
          const { title, subtitle } = describeEntry(entry, level);
          const { icon, color, className } = MARKERS[entry.kind];
          const isLast = index === entries.length - 1;
          return (
            <View key={title} accessible className="flex-row gap-3">
              <View className="items-center">
                <View className={`h-8 w-8 items-center justify-center rounded-full ${className}`}>
                  <Icon name={icon} size={16} color={color} />
                </View>
                {!isLast && <View className="w-0.5 flex-1 bg-border" />}
              </View>
              <View className={`flex-1 pt-1 ${isLast ? '' : 'pb-4'}`}>
                <View className="flex-row flex-wrap items-center justify-between gap-x-3">
                  <Text variant="bodyBold">{title}</Text>
                  <Text variant="captionBold" color="textMuted">
                    {entry.date === toLocalDate(now) ? 'Today' : formatPlanDate(entry.date, now)}
                  </Text>
                </View>
                {subtitle && (
                  <Text variant="caption" color="textMuted">
                    {bindCounts(subtitle)}
                  </Text>
                )}
              </View>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

function describeEntry(entry: TimelineEntry, level: ExamLevel): { title: string; subtitle?: string } {
  switch (entry.kind) {
    case 'checkpoint':
      return {
        title: formatUnitTitle(entry.unit),
        subtitle: `${formatCount(entry.wordCount, 'word')} · ${formatCount(entry.grammarCount, 'pattern')}`,
      };
    case 'mock':
      return { title: `Mock ${entry.number} of ${PLANNED_MOCK_COUNT}`, subtitle: 'Full timed paper' };
    case 'exam':
      return { title: `${formatLevel(level)} exam` };
  }
}
