import { format } from 'date-fns';
import { millisecondsInDay, millisecondsInHour, millisecondsInWeek } from 'date-fns/constants';
import { reloadAppAsync } from 'expo';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { ListRow, SwitchRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useServices } from '@/services/services';
import { useNow } from '@/stores/hooks/use-now';

import { useDevSettings } from './dev-settings';
import { fillSampleAnswer } from './fill-sample-answer';
import { eraseDevice, loadHistory } from './storage-actions';
import { WritingTools } from './writing-tools';

const CLOCK_STEPS = [
  { label: '+1 hour', durationMs: millisecondsInHour },
  { label: '+1 day', durationMs: millisecondsInDay },
  { label: '+1 week', durationMs: millisecondsInWeek },
];

export function DevToolsSheet({ onClose }: { onClose: () => void }) {
  const services = useServices();
  const now = useNow();
  const { clockOffsetMs, isOffline } = useDevSettings();
  const [errorMessage, setErrorMessage] = useState<string>();
  const setClockOffset = (offsetMs: number) => useDevSettings.setState({ clockOffsetMs: offsetMs });

  /** The running app holds its own copy of what is stored, so it must launch again. */
  function reloadAfter(storageChange: Promise<void>): void {
    storageChange.then(() => reloadAppAsync()).catch((error: Error) => setErrorMessage(error.message));
  }

  return (
    <Sheet title="Dev tools" onClose={onClose}>
      {errorMessage && (
        <Text role="alert" color="danger">
          {errorMessage}
        </Text>
      )}
      <ListCard label="Device">
        <SwitchRow title="Offline" isOn={isOffline} onChange={(isOn) => useDevSettings.setState({ isOffline: isOn })} />
        <ListRow title="Clock" value={format(now, 'EEE, MMM d, HH:mm')}>
          <View className="flex-row flex-wrap">
            {CLOCK_STEPS.map(({ label, durationMs }) => (
              <Button
                key={label}
                label={label}
                variant="plain"
                className="grow"
                onPress={() => setClockOffset(clockOffsetMs + durationMs)}
              />
            ))}
          </View>
          {clockOffsetMs !== 0 && (
            <Button label="Back to real time" variant="plain" onPress={() => setClockOffset(0)} />
          )}
        </ListRow>
      </ListCard>
      <ListCard label="Learner">
        <ListRow
          title="Load months of history"
          subtitle="Replaces the guest's progress with an HSK 3 learner's"
          onPress={() => reloadAfter(loadHistory(services))}
        />
        <ListRow
          title="Start as a new install"
          subtitle="Signs out and erases what this device stores"
          titleColor="danger"
          onPress={() => reloadAfter(eraseDevice(services))}
        />
      </ListCard>
      <WritingTools onChooseSample={(label) => reloadAfter(fillSampleAnswer(services, label))} />
    </Sheet>
  );
}
