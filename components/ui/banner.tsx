import { Pressable, View } from 'react-native';

import { usePalette } from '@/components/theme/theme';
import { MAX_FONT_SCALE, TONES, type Tone } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

/** Beside an action, larger text would leave the message a column of one or two words. */
const MAX_FONT_SCALE_WITH_ACTION = 1.4;

type BannerProps = { message: string; icon: IconName; tone?: Tone; action?: { label: string; onPress: () => void } };

export function Banner({ message, icon, tone = 'reward', action }: BannerProps) {
  const { background, foreground } = TONES[tone];
  const maxFontScale = action ? MAX_FONT_SCALE_WITH_ACTION : MAX_FONT_SCALE;
  useAnnouncement(tone === 'danger' ? message : undefined);
  return (
    <View
      role="alert"
      className="min-h-10 flex-row items-center gap-2.5 rounded-control px-3.5"
      style={{ backgroundColor: usePalette()[background] }}
    >
      <Icon name={icon} color={foreground} />
      <Text variant="captionBold" color={foreground} maxFontSizeMultiplier={maxFontScale} className="flex-1 py-2.5">
        {message}
      </Text>
      {action && (
        <Pressable
          role="button"
          aria-label={action.label}
          onPress={() => action.onPress()}
          className="min-h-11 min-w-11 items-center justify-center active:opacity-60"
        >
          <Text variant="captionBold" color={foreground} maxFontSizeMultiplier={maxFontScale} className="underline">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
