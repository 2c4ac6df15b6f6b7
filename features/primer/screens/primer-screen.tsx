import { View } from 'react-native';

import { DetailPage } from '@/components/layout/detail-page';
import { Button } from '@/components/ui/button';
import { Card, ListCard } from '@/components/ui/card';
import { Emblem } from '@/components/ui/emblem';
import { ListRow } from '@/components/ui/list-row';
import { Seal } from '@/components/ui/seal';
import { Text } from '@/components/ui/text';
import { isLessonDone, PRIMER_LESSONS } from '@/domain/primer/primer-lessons';
import { parseTones } from '@/domain/primer/tones';
import { useLearner } from '@/stores/hooks/use-learner';
import { useStores } from '@/stores/stores';

import { ToneContours } from '../components/tone-contours';

const SAMPLE_SYLLABLES = ['mā', 'má', 'mǎ', 'mà'];

export function PrimerScreen() {
  const { open } = useStores().modalStore;
  const unitProgress = useLearner((learner) => learner.unitProgress);
  const lessons = PRIMER_LESSONS.map((lesson) => ({ ...lesson, isDone: isLessonDone(lesson.id, { unitProgress }) }));
  const nextLesson = lessons.find((lesson) => !lesson.isDone);
  const openLesson = (lessonId: string) => open({ name: 'primer-lesson', lessonId });
  return (
    <DetailPage
      title="Pinyin and tones"
      footer={nextLesson && <Button label={`Start: ${nextLesson.title}`} onPress={() => openLesson(nextLesson.id)} />}
    >
      <Card className="gap-3">
        <View aria-hidden className="flex-row justify-around">
          {SAMPLE_SYLLABLES.map((syllable) => (
            <View key={syllable} className="items-center">
              <ToneContours tones={parseTones(syllable)} size={52} />
              <Text variant="heading" maxFontSizeMultiplier={1.4}>
                {syllable}
              </Text>
            </View>
          ))}
        </View>
        <Text color="textMuted" className="text-center">
          Learn to read the letters above every Chinese word. The lessons are short and optional.
        </Text>
      </Card>
      <ListCard>
        {lessons.map(({ id, emblem, title, summary, isDone }) => (
          <ListRow
            key={id}
            title={title}
            subtitle={summary}
            value={isDone ? 'Done' : undefined}
            leading={isDone ? <Seal character={emblem} size={46} /> : <Emblem character={emblem} />}
            onPress={() => openLesson(id)}
          />
        ))}
      </ListCard>
      <ListCard>
        <ListRow
          title="Tone drill"
          subtitle="Hear ten words and name their tones"
          leading={<Emblem character="听" tone="accent" />}
          onPress={() => open({ name: 'tone-drill' })}
        />
      </ListCard>
    </DetailPage>
  );
}
