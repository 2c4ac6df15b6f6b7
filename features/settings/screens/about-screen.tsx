import Constants from 'expo-constants';
import { View } from 'react-native';

import { DetailPage } from '@/components/layout/detail-page';
import { Card, ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Seal } from '@/components/ui/seal';
import { Text } from '@/components/ui/text';
import { DELETION_DELAY_DAYS } from '@/domain/sync/user-document';
import { useRecordingCredit } from '@/stores/hooks/use-recording-credit';

import { WebPageRow } from '../components/web-page-row';
import { CREDITS } from '../credits';

const DATA_NOTES = [
  {
    title: 'On this phone',
    subtitle: 'Your settings, reviews, answers, drafts and statistics. As a guest, your progress is stored only here.',
  },
  {
    title: 'In your account',
    subtitle: `Once you sign in, your email address, name, settings and progress are kept with Google Firebase so that your devices stay in sync. They are erased ${DELETION_DELAY_DAYS} days after you ask to delete your account.`,
  },
  {
    title: 'With the AI grader',
    subtitle:
      'When you are signed in, your written answers go to an AI service for grading, without your name or email address.',
  },
  {
    title: 'On your profile link',
    subtitle:
      'Anyone with the link sees your name, level, streak and XP. Your time zone is kept to count the streak, and is not shown. The link exists only after you share it, and you can turn it off.',
  },
  { title: 'Never collected', subtitle: 'Your location, contacts or microphone. There are no ads and no analytics.' },
];

export function AboutScreen() {
  const recordingCredit = useRecordingCredit();
  const version = Constants.expoConfig?.version;
  return (
    <DetailPage title="About">
      <View className="items-center gap-1 pb-3 pt-2">
        <Seal character="登" size={72} />
        <Text variant="display" className="mt-3">
          Dengke
        </Text>
        <Text color="textMuted" className="text-center">
          {'登科 dēngkē, "to pass the examination"'}
        </Text>
        {version && <Text variant="caption" color="textMuted">{`Version ${version}`}</Text>}
      </View>
      <Card label="The content">
        <Text>
          Words and levels follow the 2025 HSK syllabus. Meanings, examples, explanations and questions were written and
          checked by an AI model. No teacher has reviewed them, so they can contain mistakes.
        </Text>
        <Text>Dengke is independent of the exam&apos;s organizer, and its scores are estimates.</Text>
      </Card>
      <ListCard label="Where your data is">
        {DATA_NOTES.map((note) => (
          <ListRow key={note.title} {...note} />
        ))}
      </ListCard>
      <ListCard label="Credits and licenses">
        {recordingCredit ? <ListRow title="Recordings" subtitle={recordingCredit} /> : null}
        {CREDITS.map((credit) => (
          <WebPageRow key={credit.title} {...credit} />
        ))}
      </ListCard>
    </DetailPage>
  );
}
