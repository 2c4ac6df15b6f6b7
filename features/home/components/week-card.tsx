import { format, parseISO } from 'date-fns';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { HomeData } from '@/domain/progress/home-data';

export function WeekCard({ week }: Pick<HomeData, 'week'>) {
  return (
    <Card className="flex-row justify-between py-3">
      {week.map(({ date, isToday, isGoalMet }) => {
        const weekday = format(parseISO(date), 'EEEE');
        const openClassName = isToday ? 'bg-surface' : 'bg-surface-muted';
        return (
          <View
            key={date}
            accessible
            aria-label={`${weekday}: goal ${isGoalMet ? 'met' : 'not met'}`}
            className="items-center gap-1"
          >
            <Text
              variant={isToday ? 'captionBold' : 'caption'}
              color={isToday ? 'text' : 'textMuted'}
              maxFontSizeMultiplier={1.4}
            >
              {weekday[0]}
            </Text>
            <View
              className={`h-7 w-7 items-center justify-center rounded-full border-2 ${isToday ? 'border-accent' : 'border-transparent'} ${isGoalMet ? 'bg-accent-soft' : openClassName}`}
            >
              {isGoalMet && <Icon name="flame" size={15} color="accent" />}
            </View>
          </View>
        );
      })}
    </Card>
  );
}
