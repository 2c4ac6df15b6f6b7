import { format } from 'date-fns';
import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { setMinuteOfDay } from '@/domain/reminder/build-reminders';

/** A day without a clock change, on which every time exists. */
const REFERENCE_DAY = new Date(2000, 0, 1);
const PRESET_OPTIONS = [8, 12, 19, 21]
  .map((hour) => hour * minutesInHour)
  .map((value) => ({ value, label: formatTime(value, 'h a') }));
const COLUMNS = [
  { pattern: 'h', stepMinutes: minutesInHour, stepLabel: '1 hour' },
  { pattern: 'mm', stepMinutes: 5, stepLabel: '5 minutes' },
  { pattern: 'a', stepMinutes: minutesInDay / 2, stepLabel: '12 hours' },
];

type TimePickerProps = { minuteOfDay: number; onChange: (minuteOfDay: number) => void };

export function TimePicker({ minuteOfDay, onChange }: TimePickerProps) {
  const addMinutes = (minutes: number) => onChange((minuteOfDay + minutes + minutesInDay) % minutesInDay);
  return (
    <View className="gap-1">
      <View className="flex-row justify-center gap-2">
        {COLUMNS.map(({ pattern, stepMinutes, stepLabel }) => (
          <View key={pattern} className="items-center">
            <IconButton icon="chevron-up" label={`${stepLabel} later`} onPress={() => addMinutes(stepMinutes)} />
            <View className="min-w-[72px] items-center rounded-control bg-surface-muted px-2 py-3">
              <Text variant="display" maxFontSizeMultiplier={1.2} aria-live="polite">
                {formatTime(minuteOfDay, pattern)}
              </Text>
            </View>
            <IconButton icon="chevron-down" label={`${stepLabel} earlier`} onPress={() => addMinutes(-stepMinutes)} />
          </View>
        ))}
      </View>
      <SegmentedControl label="Common times" options={PRESET_OPTIONS} value={minuteOfDay} onChange={onChange} />
    </View>
  );
}

function formatTime(minuteOfDay: number, pattern: string): string {
  return format(setMinuteOfDay(REFERENCE_DAY, minuteOfDay), pattern);
}
