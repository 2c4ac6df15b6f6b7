import { sumBy } from 'es-toolkit';
import * as Haptics from 'expo-haptics';
import { useEffect, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { DeferredContent } from '@/components/layout/deferred-content';
import { ModalFooter } from '@/components/layout/page';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { MOTION_DURATION_MS } from '@/constants/theme';
import { getAnswerXp } from '@/domain/scoring/xp';

const MAX_BODY_HEIGHT_RATIO = 0.28;

const VERDICT_STYLES = {
  correct: { color: 'success', edgeClassName: 'bg-success', icon: 'checkmark-circle' },
  partial: { color: 'rewardText', edgeClassName: 'bg-reward', icon: 'contrast' },
  wrong: { color: 'danger', edgeClassName: 'bg-danger', icon: 'close-circle' },
} as const;

type VerdictPanelProps = {
  /** One per question. */ verdicts: boolean[];
  earnsXp?: boolean;
  onNext: () => void;
  children?: ReactNode;
};

/** Rises from the bottom after an answer, with the explanation as its children. */
export function VerdictPanel({ verdicts, earnsXp = true, onNext, children }: VerdictPanelProps) {
  const { height } = useWindowDimensions();
  const isCorrect = verdicts.every(Boolean);
  const title = describeVerdicts(verdicts);
  const { color, edgeClassName, icon } = VERDICT_STYLES[isCorrect ? 'correct' : getMissedKind(verdicts)];

  useAnnouncement(title);
  useEffect(() => {
    void Haptics.notificationAsync(
      isCorrect ? Haptics.NotificationFeedbackType.Success : Haptics.NotificationFeedbackType.Error,
    );
  }, [isCorrect]);

  const panel = (
    // Reanimated pins the frame of an entering view, so only a wrapper can follow a keyboard that closes meanwhile.
    <View collapsable={false}>
      <Animated.View entering={FadeInDown.duration(MOTION_DURATION_MS)}>
        <View className={`rounded-t-hero pt-[3px] ${edgeClassName}`}>
          <View className="rounded-t-hero bg-surface">
            <View className="flex-row items-center gap-2 px-5 pb-2 pt-4">
              <Icon name={icon} size={28} color={color} />
              <Text role="heading" variant="title" color={color} className="flex-1" maxFontSizeMultiplier={1.4}>
                {title}
              </Text>
              {earnsXp && <Badge label={`+${sumBy(verdicts, getAnswerXp)} XP`} tone="reward" isLarge />}
            </View>
            {children && (
              <ScrollView persistentScrollbar style={{ maxHeight: height * MAX_BODY_HEIGHT_RATIO }}>
                <View className="gap-2 px-5 pb-1">{children}</View>
              </ScrollView>
            )}
            <ModalFooter>
              <Button label="Next" onPress={onNext} />
            </ModalFooter>
          </View>
        </View>
      </Animated.View>
    </View>
  );
  // Without an explanation the panel is cheap, and it need not wait for the long review that mounts with it.
  return children ? <DeferredContent>{panel}</DeferredContent> : panel;
}

function getMissedKind(verdicts: boolean[]): 'partial' | 'wrong' {
  return verdicts.includes(true) ? 'partial' : 'wrong';
}

function describeVerdicts(verdicts: boolean[]): string {
  if (verdicts.length > 1) {
    return `${verdicts.filter(Boolean).length} of ${verdicts.length} correct`;
  }
  return verdicts[0] ? 'Correct' : 'Not quite';
}
