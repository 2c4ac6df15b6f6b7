import { DetailPage } from '@/components/layout/detail-page';
import { Button } from '@/components/ui/button';
import { SectionLabel } from '@/components/ui/card';
import { HeroCard } from '@/components/ui/hero-card';
import { Text } from '@/components/ui/text';
import { SECTION_STYLES } from '@/constants/sections';
import { formatLevel } from '@/domain/content/level';
import { TARGET_SCORE } from '@/domain/exam/score-mock';
import { READINESS_DAY_COUNT } from '@/domain/readiness/estimate-readiness';
import { formatCount, formatPercent } from '@/domain/text/format';

import type { ReadinessScreenState } from '../hooks/use-readiness-screen';
import { SectionReadinessCard } from './section-readiness-card';

export function ReadinessView(state: ReadinessScreenState) {
  const { label, title, message, action } = recommendAction(state);
  return (
    <DetailPage title="Exam readiness">
      <HeroCard>
        <Text variant="label" color="onHeroMuted" className="-mb-2">
          {label}
        </Text>
        <Text role="heading" variant="title" color="onHero">
          {title}
        </Text>
        <Text color="onHero">{message}</Text>
        <Button variant="reward" {...action} />
      </HeroCard>
      <SectionLabel className="pt-2">{`Estimated ${formatLevel(state.level)} scores`}</SectionLabel>
      {state.sections.map((readiness) => (
        <SectionReadinessCard key={readiness.section} readiness={readiness} state={state} />
      ))}
      <Text variant="caption" color="textMuted">
        {`These are estimates from your first tries at this app's exam items and mocks in the last ${READINESS_DAY_COUNT} days. The real exam may differ. HSK 3.0 has no published pass mark, so ${TARGET_SCORE} is a target.`}
      </Text>
    </DetailPage>
  );
}

function recommendAction({ sections, largestLoss, startDrill, openMock }: ReadinessScreenState) {
  if (largestLoss) {
    const { section, part, accuracy, lostPoints } = largestLoss;
    return {
      label: 'Most points to gain',
      title: `${SECTION_STYLES[section].title} · ${part.title}`,
      message: `You get about ${formatPercent(accuracy)} of these right, which leaves ${formatCount(Math.round(lostPoints), 'point')} to win.`,
      action: { label: 'Practice this type', onPress: () => startDrill(section, part.id) },
    };
  }
  const action = { label: 'Take a timed mock', onPress: openMock };
  return sections.some((section) => section.kind === 'estimated')
    ? { label: 'Next step', title: 'No weak spot so far', message: 'See whether that holds against the clock.', action }
    : {
        label: 'No estimate yet',
        title: 'Find out where you stand',
        message: 'A timed mock is the quickest way to an estimate. The short drills below count too.',
        action,
      };
}
