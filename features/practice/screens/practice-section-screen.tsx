import { DetailPage } from '@/components/layout/detail-page';
import { useRouteParams } from '@/components/layout/use-route-params';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { SECTION_STYLES } from '@/constants/sections';
import { formatLevel } from '@/domain/content/level';
import { countSectionQuestions, findBlueprintSection } from '@/domain/exam/blueprint-section';
import { summarizeDrillTypes } from '@/domain/exam/drill-types';
import { useContent } from '@/stores/hooks/use-content';
import { useScreenLearner } from '@/stores/hooks/use-learner';
import { useStores } from '@/stores/stores';

import { DrillTypeCard } from '../components/drill-type-card';

export function PracticeSectionScreen() {
  const { level, section } = useRouteParams<'PracticeSection'>();
  const { startSession } = useStores().sessionActions;
  const drillTypes = summarizeDrillTypes({ level, section }, useScreenLearner(), useContent());
  const blueprintSection = findBlueprintSection(level, section);
  return (
    <DetailPage
      key={`${level}-${section}`}
      title={SECTION_STYLES[section].title}
      accessory={<Badge label={formatLevel(level)} />}
      footer={<Button label="Start a mixed drill" onPress={() => startSession({ kind: 'drill', level, section })} />}
    >
      <Text color="textMuted">
        {blueprintSection
          ? `In the exam: ${countSectionQuestions(blueprintSection)} questions in ${blueprintSection.timeLimitMinutes} minutes.`
          : `The ${formatLevel(level)} exam has no ${section} section. These drills are extra practice.`}
      </Text>
      {drillTypes.map((drillType) => (
        <DrillTypeCard
          key={drillType.id}
          drillType={drillType}
          onPress={() => startSession({ kind: 'drill', level, section, type: drillType.id })}
        />
      ))}
    </DetailPage>
  );
}
