import * as Haptics from 'expo-haptics';
import { useEffect } from 'react';
import { View } from 'react-native';

import { ModalFooter, Page } from '@/components/layout/page';
import { NewMilestonesCard } from '@/components/new-milestones-card';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { PracticeGrid } from '@/components/ui/practice-grid';
import { StampedSeal } from '@/components/ui/seal';
import { StatRow } from '@/components/ui/stat-row';
import { Text } from '@/components/ui/text';
import { calculateAccuracy } from '@/domain/learner/daily-stat';
import { formatClock, formatCount, formatPercent } from '@/domain/text/format';

import type { SummaryScreenState } from '../hooks/use-summary-screen';
import { MissedItemsCard } from './missed-items-card';

export function SummaryView({ headline, summary, milestones, primaryAction, otherActions }: SummaryScreenState) {
  useEffect(() => void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy), []);

  // A third button in the footer would take a third of the screen at large text sizes.
  const [secondaryAction, ...bodyActions] = otherActions;
  const footer = (
    <ModalFooter>
      <Button {...primaryAction} />
      {secondaryAction && <Button {...secondaryAction} variant="plain" />}
    </ModalFooter>
  );

  return (
    <Page footer={footer}>
      <View className="grow justify-center gap-3">
        <View className="items-center gap-2 pb-3 pt-6">
          <View aria-hidden>
            {headline.isSealed ? <StampedSeal character={headline.emblem} /> : <PracticeGrid text={headline.emblem} />}
          </View>
          <Text role="heading" variant="display" className="mt-3 text-center">
            {headline.title}
          </Text>
          <Text color="textMuted" className="text-center">
            {headline.message}
          </Text>
        </View>
        <Card>
          <StatRow
            stats={[
              { value: `+${summary.xp}`, label: 'XP' },
              { value: formatPercent(calculateAccuracy(summary)), label: 'accuracy' },
              { value: formatClock(summary.durationMs), label: 'time' },
            ]}
          />
        </Card>
        {summary.ungradedCount > 0 && (
          <Banner
            icon="time-outline"
            message={`${formatCount(summary.ungradedCount, 'written answer')} not graded yet. XP comes with the grade: see Writing history in Practice.`}
          />
        )}
        <NewMilestonesCard milestones={milestones} />
        <MissedItemsCard summary={summary} />
        {bodyActions.map((action) => (
          <Button key={action.label} {...action} variant="secondary" />
        ))}
      </View>
    </Page>
  );
}
