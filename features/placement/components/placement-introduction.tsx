import { View } from 'react-native';

import { ExamNotes, type ExamNote } from '@/components/exam/exam-notes';
import { ModalFooter, Page } from '@/components/layout/page';
import { PageHeader } from '@/components/layout/page-header';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { PracticeGrid } from '@/components/ui/practice-grid';
import { Text } from '@/components/ui/text';
import { PLACEMENT_ITEM_COUNT } from '@/domain/placement/placement-run';
import { useHasMandarinVoice } from '@/stores/hooks/use-has-mandarin-voice';
import { useSettings } from '@/stores/hooks/use-learner';

import type { PlacementScreenState } from '../hooks/use-placement-screen';

const NOTES: ExamNote[] = [
  { icon: 'swap-vertical-outline', text: 'Questions get harder or easier as you answer.' },
  { icon: 'help-circle-outline', text: `Not sure? Tap "I don't know". A lucky guess can place you too high.` },
  { icon: 'timer-outline', text: 'If time runs out, the answers you gave still count.' },
];

export function PlacementIntroduction({ start, chooseLevel, close }: PlacementScreenState) {
  const hasVoice = useHasMandarinVoice();
  const { isOnboarded } = useSettings();
  const footer = (
    <ModalFooter>
      <Button label="Start the test" onPress={() => start(hasVoice)} />
      {hasVoice && <Button label="Start without audio" variant="plain" onPress={() => start(false)} />}
    </ModalFooter>
  );
  return (
    <Page header={<PageHeader exit="close" onExit={close} />} footer={footer}>
      <View className="items-center gap-2 pb-3">
        <View aria-hidden>
          <PracticeGrid text="水平" maxCellSize={96} />
        </View>
        <Text role="heading" variant="display" className="mt-3 text-center">
          Find your level
        </Text>
        <Text color="textMuted" className="text-center">
          {`${PLACEMENT_ITEM_COUNT} exam-style questions in 3 minutes`}
        </Text>
      </View>
      {!hasVoice && (
        <Banner icon="volume-mute-outline" message="This phone has no Mandarin voice, so listening is left out." />
      )}
      <ExamNotes notes={NOTES} />
      {!isOnboarded && <Button label="I'm new to Chinese" variant="secondary" onPress={() => chooseLevel(1)} />}
    </Page>
  );
}
