import type { Edits, Learner } from '@/domain/learner/learner';

import type { PrimerStep } from './primer-step';
import { CONSONANT_STEPS, VOWEL_STEPS } from './sound-lessons';
import { TONE_CHANGE_STEPS, TONE_STEPS } from './tone-lessons';

type PrimerLesson = { id: string; emblem: string; title: string; summary: string; steps: PrimerStep[] };

/** An id is also that of the lesson's `unitProgress` record. */
export const PRIMER_LESSONS: PrimerLesson[] = [
  {
    id: 'primer-tones',
    emblem: '调',
    title: 'The four tones',
    summary: 'mā, má, mǎ, mà and the neutral tone',
    steps: TONE_STEPS,
  },
  {
    id: 'primer-consonants',
    emblem: '声',
    title: 'Tricky consonants',
    summary: 'j, q, x, zh, ch, sh, r, z and c',
    steps: CONSONANT_STEPS,
  },
  { id: 'primer-vowels', emblem: '韵', title: 'Tricky vowels', summary: 'ü, e, i, ian, iu and ui', steps: VOWEL_STEPS },
  {
    id: 'primer-tone-changes',
    emblem: '变',
    title: 'Tone changes',
    summary: 'Two 3rd tones, 不 and 一',
    steps: TONE_CHANGE_STEPS,
  },
];

export function isLessonDone(lessonId: string, { unitProgress }: Pick<Learner, 'unitProgress'>): boolean {
  return unitProgress.get(lessonId)?.status === 'done';
}

export function recordLessonDone(lessonId: string, learner: Learner): Edits {
  return isLessonDone(lessonId, learner)
    ? {}
    : { unitProgress: [{ id: lessonId, status: 'done', bestScore: 0, sittingCount: 0 }] };
}
