import { format, parseISO } from 'date-fns';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { HomeData } from '@/domain/progress/home-data';

export function WeekCard({ week }: Pick<HomeData, 'week'>) {
  const todayIndex = week.findIndex((day) => day.isToday);
  return (
    <Card className="flex-row justify-between py-3">
      {week.map(({ date, isToday, isGoalMet }, index) => {
        const weekday = format(parseISO(date), 'EEEE');
        // Days before the week's first met goal may precede the install, so they are not marked.
        const isMissed = !isGoalMet && index < todayIndex && week.slice(0, index).some((day) => day.isGoalMet);
        const openClassName = isToday ? 'bg-surface' : 'bg-surface-muted';
        return (
          <View
            key={date}
            accessible
            aria-label={index > todayIndex ? weekday : `${weekday}: goal ${isGoalMet ? 'met' : 'not met'}`}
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
              {isMissed && <Icon name="close" size={15} color="textMuted" />}
            </View>
          </View>
        );
      })}
    </Card>
  );
}
