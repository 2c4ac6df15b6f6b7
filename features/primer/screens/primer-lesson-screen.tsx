import { useState } from 'react';

import { PRIMER_LESSONS, recordLessonDone } from '@/domain/primer/primer-lessons';
import { useStores } from '@/stores/stores';

import { PrimerPlayer } from '../components/primer-player';

export function PrimerLessonScreen({ lessonId }: { lessonId: string }) {
  const { learnerStore, modalStore } = useStores();
  const [retryCount, setRetryCount] = useState(0);
  const lessonIndex = PRIMER_LESSONS.findIndex(({ id }) => id === lessonId);
  const lesson = PRIMER_LESSONS[lessonIndex];
  if (!lesson) {
    throw new Error(`No primer lesson has the lessonId "${lessonId}"`);
  }
  const nextLesson = PRIMER_LESSONS[lessonIndex + 1];
  const action = nextLesson && {
    label: `Next: ${nextLesson.title}`,
    onPress: () => modalStore.open({ name: 'primer-lesson', lessonId: nextLesson.id }),
  };
  return (
    <PrimerPlayer
      key={`${lessonId}/${retryCount}`}
      steps={lesson.steps}
      summary={{
        emblem: lesson.emblem,
        title: 'Lesson complete',
        action,
        onRetry: () => setRetryCount(retryCount + 1),
      }}
      onPass={() => learnerStore.edit(recordLessonDone(lessonId, learnerStore.getState().learner))}
    />
  );
}
