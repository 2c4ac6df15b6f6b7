import {
  addDays,
  addMonths,
  eachDayOfInterval,
  format,
  isSameDay,
  isSameMonth,
  max,
  parseISO,
  startOfISOWeek,
  startOfMonth,
} from 'date-fns';
import { daysInWeek, monthsInYear } from 'date-fns/constants';
import { chunk } from 'es-toolkit';
import { useState } from 'react';
import { Pressable, View } from 'react-native';

import type { IconName } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { toLocalDate, type LocalDate } from '@/domain/calendar/local-date';

/** Every month fits in six weeks; a constant height keeps the month buttons under the finger. */
const WEEK_COUNT = 6;

type DatePickerProps = { now: Date; selectedDate: LocalDate | undefined; onSelect: (date: LocalDate) => void };

/** A month calendar that offers the days after today. */
export function DatePicker({ now, selectedDate, onSelect }: DatePickerProps) {
  const firstMonth = startOfMonth(addDays(now, 1));
  const [month, setMonth] = useState(selectedDate ? startOfMonth(parseISO(selectedDate)) : firstMonth);
  const start = startOfISOWeek(month);
  const weeks = chunk(eachDayOfInterval({ start, end: addDays(start, WEEK_COUNT * daysInWeek - 1) }), daysInWeek);

  const renderMonthButton = (monthCount: number, icon: IconName, label: string) => (
    <IconButton
      icon={icon}
      label={label}
      color={monthCount < 0 && month <= firstMonth ? 'border' : 'primary'}
      onPress={() => setMonth(max([firstMonth, addMonths(month, monthCount)]))}
    />
  );
  return (
    <View className="-mx-3.5">
      <View className="flex-row items-center">
        {renderMonthButton(-monthsInYear, 'play-skip-back-outline', 'Previous year')}
        {renderMonthButton(-1, 'chevron-back', 'Previous month')}
        <Text
          role="heading"
          aria-live="polite"
          variant="heading"
          maxFontSizeMultiplier={1.3}
          className="flex-1 text-center"
        >
          {format(month, 'MMM yyyy')}
        </Text>
        {renderMonthButton(1, 'chevron-forward', 'Next month')}
        {renderMonthButton(monthsInYear, 'play-skip-forward-outline', 'Next year')}
      </View>
      <View aria-hidden className="flex-row py-2">
        {weeks[0]?.map((day) => (
          <Text
            key={day.getDay()}
            variant="label"
            color="textMuted"
            maxFontSizeMultiplier={1.3}
            className="flex-1 text-center"
          >
            {format(day, 'EEEEE')}
          </Text>
        ))}
      </View>
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} className="h-11 flex-row">
          {week.map((day) => (
            <View key={day.getTime()} className="flex-1 items-center">
              {isSameMonth(day, month) && (
                <DayButton day={day} now={now} selectedDate={selectedDate} onSelect={onSelect} />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

function DayButton({ day, now, selectedDate, onSelect }: DatePickerProps & { day: Date }) {
  const date = toLocalDate(day);
  const isSelected = date === selectedDate;
  const isDisabled = day <= now;
  return (
    <Pressable
      role="button"
      aria-label={format(day, 'EEEE d MMMM yyyy')}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onSelect(date)}
      className={`h-11 w-11 items-center justify-center rounded-full border ${isSameDay(day, now) ? 'border-accent' : 'border-transparent'} ${isSelected ? 'bg-primary' : 'bg-transparent'} ${isDisabled ? 'opacity-40' : ''} active:opacity-60`}
    >
      <Text variant="bodyBold" color={isSelected ? 'onPrimary' : 'text'} maxFontSizeMultiplier={1.4}>
        {day.getDate()}
      </Text>
    </Pressable>
  );
}
