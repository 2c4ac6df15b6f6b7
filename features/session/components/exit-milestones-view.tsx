import { View } from 'react-native';

import { ModalFooter, Page } from '@/components/layout/page';
import { Button } from '@/components/ui/button';
import { SectionLabel } from '@/components/ui/card';
import { StampedSeal } from '@/components/ui/seal';
import { Text } from '@/components/ui/text';
import type { CelebratedMilestone } from '@/domain/progress/milestone';

type ExitMilestonesViewProps = { milestones: CelebratedMilestone[]; onClose: () => void };

/** Shows the milestones of a session that is closed before its summary. */
export function ExitMilestonesView({ milestones, onClose }: ExitMilestonesViewProps) {
  const footer = (
    <ModalFooter>
      <Button label="Done" onPress={onClose} />
    </ModalFooter>
  );
  return (
    <Page footer={footer}>
      <View className="grow justify-center gap-8 py-6">
        {milestones.map(({ id, emblem, title }) => (
          <View key={id} className="items-center gap-1">
            <StampedSeal character={emblem} />
            <SectionLabel className="mt-4">New milestone</SectionLabel>
            <Text role="heading" variant="display" className="text-center">
              {title}
            </Text>
          </View>
        ))}
      </View>
    </Page>
  );
}
