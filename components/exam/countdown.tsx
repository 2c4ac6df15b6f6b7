import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { formatClock } from '@/domain/text/format';
import { useServices } from '@/services/services';
import { subscribeToClock } from '@/stores/hooks/use-now';

const WARNING_SECONDS = 60;

type CountdownProps = { /** Epoch milliseconds. */ deadline: number; onExpire: () => void };

/** The time left until `deadline`. Only this component renders each second. */
export function Countdown({ deadline, onExpire }: CountdownProps) {
  const { getNow } = useServices();
  const remainingSeconds = useSyncExternalStore(subscribeToClock, () =>
    Math.max(0, Math.ceil((deadline - getNow().getTime()) / 1000)),
  );
  const isExpired = remainingSeconds === 0;
  const isEnding = remainingSeconds <= WARNING_SECONDS;
  const clockText = formatClock(remainingSeconds * 1000);
  const color = isEnding ? 'danger' : 'text';

  const handleExpire = useEffectEvent(onExpire);
  useEffect(() => {
    if (isExpired) {
      handleExpire();
    } else if (isEnding) {
      AccessibilityInfo.announceForAccessibility('Less than a minute left');
    }
  }, [isEnding, isExpired]);

  return (
    <View
      accessible
      role="timer"
      aria-label={`${clockText} left`}
      className={`flex-row items-center gap-1 rounded-full px-2.5 py-[7px] ${isEnding ? 'bg-danger-soft' : 'bg-surface-muted'}`}
    >
      <Icon name="timer-outline" size={15} color={color} />
      <Text variant="captionBold" color={color} maxFontSizeMultiplier={1.3} style={{ fontVariant: ['tabular-nums'] }}>
        {clockText}
      </Text>
    </View>
  );
}
