import { View } from 'react-native';

import { OfflineBanner } from '@/components/layout/offline-banner';
import { TabPage } from '@/components/layout/tab-page';
import { Badge } from '@/components/ui/badge';
import { ProgressBar } from '@/components/ui/progress-bar';
import { SECTION_STYLES } from '@/constants/sections';
import { formatLevel } from '@/domain/content/level';
import { calculateAccuracy } from '@/domain/learner/daily-stat';
import { PRIMER_LESSONS } from '@/domain/primer/primer-lessons';
import { isSectionMeasured } from '@/domain/progress/weakest-section';
import { formatCount, formatNumber, formatPercent } from '@/domain/text/format';
import { calculateStepProgress, formatUnitTitle } from '@/domain/unit-path/build-path';

import type { HomeScreenState } from '../hooks/use-home-screen';
import { EpisodeCard } from './episode-card';
import { ExamPlanCard } from './exam-plan-card';
import { ShortcutCard } from './shortcut-card';
import { StreakRestartCard } from './streak-restart-card';
import { WeekCard } from './week-card';

export function HomeView(state: HomeScreenState) {
  const { greeting, streak, totalXp, week, level, currentStep, weakestSection } = state;
  const sectionStyle = SECTION_STYLES[weakestSection.section];
  const isMeasured = isSectionMeasured(weakestSection);
  const isPrimerStarted = state.donePrimerLessonCount > 0;
  const badges = (
    <View className="flex-row gap-2">
      <Badge
        isLarge
        tone="accent"
        icon="flame"
        label={formatNumber(streak.current)}
        accessibilityLabel={`Streak: ${formatCount(streak.current, 'day')}`}
      />
      <Badge
        isLarge
        tone="reward"
        icon="flash"
        label={formatNumber(totalXp)}
        accessibilityLabel={`Total: ${formatNumber(totalXp)} XP`}
      />
    </View>
  );

  return (
    <TabPage title={greeting} isChineseTitle accessory={badges}>
      <OfflineBanner />
      <EpisodeCard {...state} />
      {streak.current === 0 && streak.longest > 0 && (
        <StreakRestartCard longestDayCount={streak.longest} today={state.today} />
      )}
      {state.shouldOfferPrimer && (
        <ShortcutCard
          emblem="音"
          tone="accent"
          label={
            isPrimerStarted
              ? `${state.donePrimerLessonCount} of ${PRIMER_LESSONS.length} lessons done`
              : 'New to Chinese?'
          }
          title={isPrimerStarted ? 'Continue pinyin and tones' : 'Begin with pinyin and tones'}
          onPress={state.openPrimer}
        />
      )}
      <WeekCard week={week} />
      <ShortcutCard
        emblem={currentStep?.unit.emblem ?? '成'}
        tone="primary"
        label={currentStep ? 'Next on your path' : 'Your path'}
        title={currentStep ? formatUnitTitle(currentStep.unit) : `${formatLevel(level)} complete`}
        onPress={state.openPath}
      >
        {currentStep && !currentStep.unit.isCheckpoint && (
          <ProgressBar progress={calculateStepProgress(currentStep)} label="Unit progress" className="mt-1" />
        )}
      </ShortcutCard>
      <ShortcutCard
        emblem={sectionStyle.emblem}
        tone={sectionStyle.tone}
        label={isMeasured ? 'Weakest section' : 'Least practiced section'}
        title={sectionStyle.title}
        subtitle={
          isMeasured
            ? `${formatPercent(calculateAccuracy(weakestSection))} correct in the last 30 days`
            : 'Answer 10 questions for a score'
        }
        onPress={state.drillWeakestSection}
      />
      <ExamPlanCard />
    </TabPage>
  );
}
