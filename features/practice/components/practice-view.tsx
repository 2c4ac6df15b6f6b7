import { View } from 'react-native';

import { SectionRow } from '@/components/exam/section-row';
import { OfflineBanner } from '@/components/layout/offline-banner';
import { TabPage } from '@/components/layout/tab-page';
import { Banner } from '@/components/ui/banner';
import { ListCard, PressableCard, SectionLabel } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { SECTION_STYLES } from '@/constants/sections';
import type { ColorName } from '@/constants/theme';
import type { ExamSection } from '@/domain/content/exercise';
import type { ExamLevel } from '@/domain/content/level';
import { findBlueprintSection } from '@/domain/exam/blueprint-section';
import { listDrillTypes } from '@/domain/exam/drill-types';
import { calculateAccuracy } from '@/domain/learner/daily-stat';
import { isSectionMeasured } from '@/domain/progress/weakest-section';
import { formatCount, formatNumber, formatPercent } from '@/domain/text/format';

import type { PracticeScreenState } from '../hooks/use-practice-screen';
import { LevelChooser } from './level-chooser';
import { MockCard } from './mock-card';

export function PracticeView(state: PracticeScreenState) {
  const { level, examLevel, weakestSection, sectionTotals, mistakeCount, navigation } = state;
  const weakestSectionText = isSectionMeasured(weakestSection)
    ? `${SECTION_STYLES[weakestSection.section].title} · ${formatPercent(calculateAccuracy(weakestSection))}`
    : `Try ${weakestSection.section} next`;
  const links: { icon: IconName; title: string; subtitle: string; onPress: () => void }[] = [
    {
      icon: 'speedometer-outline',
      title: 'Exam readiness',
      subtitle: 'Where you stand against the target',
      onPress: () => navigation.navigate('Readiness'),
    },
    {
      icon: 'document-text-outline',
      title: 'Mock history',
      subtitle: 'Past scores and their reports',
      onPress: () => navigation.navigate('MockHistory'),
    },
    {
      icon: 'create-outline',
      title: 'Writing history',
      subtitle: 'Your answers, grades and corrections',
      onPress: () => navigation.navigate('WritingHistory'),
    },
    {
      icon: 'musical-notes-outline',
      title: 'Tone drill',
      subtitle: 'Hear a word, name its tone',
      onPress: state.openToneDrill,
    },
  ];

  return (
    <TabPage key={level} title="Practice" accessory={<LevelChooser level={level} onChange={state.chooseLevel} />}>
      <OfflineBanner />
      {level !== examLevel && (
        <Banner
          tone="primary"
          icon="information-circle-outline"
          message="HSK 7–9 uses the drills and mocks of HSK 6."
        />
      )}
      <MockCard {...state} />
      <View className="flex-row gap-3">
        <ShortcutTile
          icon="locate-outline"
          color="accent"
          title="Weakest section"
          subtitle={weakestSectionText}
          onPress={state.drillWeakestSection}
        />
        <ShortcutTile
          icon="refresh-outline"
          color="primary"
          title="My mistakes"
          subtitle={mistakeCount === 0 ? 'None to try again' : `${formatNumber(mistakeCount)} to try again`}
          onPress={() => navigation.navigate('Mistakes')}
        />
      </View>
      <SectionLabel className="pt-2">Sections · last 30 days</SectionLabel>
      <ListCard>
        {sectionTotals.map(({ section, ...tally }) => (
          <SectionRow
            key={section}
            section={section}
            value={tally.items > 0 ? formatPercent(calculateAccuracy(tally)) : undefined}
            progress={calculateAccuracy(tally) ?? 0}
            subtitle={describeSection(examLevel, section)}
            onPress={() => navigation.navigate('PracticeSection', { level: examLevel, section })}
          />
        ))}
      </ListCard>
      <SectionLabel className="pt-2">More</SectionLabel>
      <ListCard>
        {links.map(({ icon, ...link }) => (
          <ListRow key={link.title} leading={<Icon name={icon} size={22} color="primary" />} {...link} />
        ))}
      </ListCard>
    </TabPage>
  );
}

type ShortcutTileProps = { icon: IconName; color: ColorName; title: string; subtitle: string; onPress: () => void };

function ShortcutTile({ icon, color, title, subtitle, onPress }: ShortcutTileProps) {
  return (
    <PressableCard accessibilityLabel={`${title}, ${subtitle}`} onPress={onPress} className="flex-1 gap-1">
      <Icon name={icon} size={22} color={color} />
      <Text variant="bodyBold" maxFontSizeMultiplier={1.5}>
        {title}
      </Text>
      <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.5}>
        {subtitle}
      </Text>
    </PressableCard>
  );
}

function describeSection(level: ExamLevel, section: ExamSection): string {
  const typeCountText = formatCount(listDrillTypes(level, section).length, 'question type');
  return findBlueprintSection(level, section) ? typeCountText : `Extra practice · ${typeCountText}`;
}
