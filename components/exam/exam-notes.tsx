import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

export type ExamNote = { icon: IconName; text: string };

/** What to know before a timed test starts. */
export function ExamNotes({ notes }: { notes: ExamNote[] }) {
  return (
    <Card label="How it works" className="gap-3">
      {notes.map(({ icon, text }) => (
        <View key={text} className="flex-row gap-3">
          <Icon name={icon} color="primary" />
          <Text className="flex-1">{text}</Text>
        </View>
      ))}
    </Card>
  );
}
