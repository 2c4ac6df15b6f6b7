import { Pressable, View } from 'react-native';

import { HeroCard } from '@/components/ui/hero-card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { SECTION_STYLES } from '@/constants/sections';
import { formatLevel } from '@/domain/content/level';
import { formatMockTotal } from '@/domain/exam/mock-report';
import type { MockSitting } from '@/domain/exam/mock-sitting';
import { bindCounts } from '@/domain/text/bind-counts';
import { formatClock } from '@/domain/text/format';

import type { PracticeScreenState } from '../hooks/use-practice-screen';

export function MockCard({ sitting, lastMockTotal, openMock }: PracticeScreenState) {
  const pauseText = sitting && describePause(sitting);
  const title = pauseText ? 'Resume your mock' : 'Timed mock';
  const lines = [
    pauseText ?? 'Whole paper or one section',
    ...(lastMockTotal ? [`Last score ${formatMockTotal(lastMockTotal)}`] : []),
  ];
  return (
    <Pressable role="button" aria-label={[title, ...lines].join(', ')} onPress={openMock} className="active:opacity-85">
      <HeroCard className="min-h-32 flex-row items-center">
        <View className="flex-1 gap-1">
          <Text variant="label" color="onHeroMuted">
            {pauseText ? 'Timed mock · paused' : 'Like the real test'}
          </Text>
          <Text variant="title" color="onHero" maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
          <Text variant="caption" color="onHeroMuted">
            {bindCounts(lines.join('\n'))}
          </Text>
        </View>
        <View className="h-14 w-14 items-center justify-center rounded-full bg-reward">
          <Icon name={pauseText ? 'play' : 'timer-outline'} size={28} color="onReward" />
        </View>
      </HeroCard>
    </Pressable>
  );
}

function describePause({ level, section, phase }: MockSitting): string | undefined {
  return phase.kind === 'paused'
    ? `${formatLevel(level)} · ${SECTION_STYLES[section].title} · ${formatClock(phase.remainingMs)} left`
    : undefined;
}
