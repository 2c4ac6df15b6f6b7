import { format, isSameDay } from 'date-fns';
import { Linking, View } from 'react-native';

import { DetailPage } from '@/components/layout/detail-page';
import { Banner } from '@/components/ui/banner';
import { Card, ListCard } from '@/components/ui/card';
import { SwitchRow } from '@/components/ui/list-row';
import { Seal } from '@/components/ui/seal';
import { Text } from '@/components/ui/text';

import type { ReminderScreenState } from '../hooks/use-reminder-screen';
import { TimePicker } from './time-picker';

export function ReminderView(state: ReminderScreenState) {
  const { isOn, permission, preview, turnOn, turnOff } = state;
  return (
    <DetailPage title="Daily reminder">
      <ListCard>
        <SwitchRow
          title="Remind me to study"
          subtitle={describeNextReminder(state)}
          isOn={isOn}
          onChange={(shouldTurnOn) => (shouldTurnOn ? void turnOn() : turnOff())}
        />
      </ListCard>
      {permission === 'refused' && (
        <Banner
          icon="notifications-off-outline"
          message="Notifications are off for Dengke. Allow them in your phone's settings, then come back."
          action={{ label: 'Open settings', onPress: Linking.openSettings }}
        />
      )}
      {permission === 'missing' && isOn && (
        <Banner
          icon="notifications-off-outline"
          message="This phone doesn't allow notifications from Dengke yet."
          action={{ label: 'Allow', onPress: turnOn }}
        />
      )}
      <Card label="Time">
        <TimePicker minuteOfDay={state.minuteOfDay} onChange={state.changeTime} />
      </Card>
      <Card label="Preview">
        <View className="flex-row items-center gap-3 rounded-control bg-surface-muted p-3">
          <Seal character="登" size={38} rotation={0} />
          <View className="flex-1">
            <Text variant="bodyBold">{preview.title}</Text>
            <Text variant="caption" color="textMuted">
              {preview.body}
            </Text>
          </View>
        </View>
        <Text variant="caption" color="textMuted">
          One a day at most, and none on a day when you have already met your goal.
        </Text>
      </Card>
    </DetailPage>
  );
}

function describeNextReminder({ isOn, nextTime, isTodayGoalMet, now }: ReminderScreenState): string {
  if (!nextTime) {
    return isOn ? 'Waiting for your permission' : 'Off';
  }
  const description = `Next: ${isSameDay(nextTime, now) ? 'today' : 'tomorrow'} at ${format(nextTime, 'p')}`;
  return isTodayGoalMet ? `Today's goal is met. ${description}` : description;
}
