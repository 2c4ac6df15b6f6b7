import type { CharacterExercise, CompositionExercise, SentenceOrderExercise } from '@/domain/content/exercise';
import type { ExamLevel } from '@/domain/content/level';
import type { Assessment, WritingGrade } from '@/domain/writing/writing-grade';

const BASE_FIELDS = {
  level: 3 as ExamLevel,
  section: 'writing' as const,
  pool: 'drill' as const,
  order: 0,
  questionCount: 1,
  wordIds: [],
  explanation: '',
};

export function createComposition(
  level: ExamLevel,
  prompt: Pick<CompositionExercise['prompt'], 'task' | 'modelAnswer'> & Partial<CompositionExercise['prompt']>,
): CompositionExercise {
  return {
    ...BASE_FIELDS,
    id: `${level}-fixture-composition`,
    level,
    type: 'W2',
    interaction: 'composition',
    prompt: { pictures: [], requiredWords: [], explanation: '', ...prompt },
    answer: [prompt.modelAnswer],
  };
}

export const COMPOSITION = createComposition(3, {
  task: 'Write one sentence about the picture, using the word.',
  pictures: ['woman-biking deciduous-tree'],
  requiredWords: ['骑'],
  modelAnswer: '她每天骑自行车去公园。',
});

export const SENTENCE_ORDER: SentenceOrderExercise = {
  ...BASE_FIELDS,
  id: '3-fixture-sentence-order',
  type: 'sentence-order',
  interaction: 'sentence-order',
  prompt: { pieces: ['关上', '请', '空调', '把'], modelAnswer: '请把空调关上。', explanation: '' },
  answer: ['请把空调关上。'],
};

export const CHARACTER_FILL: CharacterExercise = {
  ...BASE_FIELDS,
  id: '3-fixture-character-fill',
  type: 'character-fill',
  interaction: 'character',
  prompt: { text: '这里很安|____~jìng|。', candidates: ['静', '净'], modelAnswer: '这里很安静。', explanation: '' },
  answer: ['静'],
};

export const ASSESSMENT: Assessment = {
  score: 78,
  rubric: [
    { criterion: 'Task', points: 27, maxPoints: 30, note: 'You say what you did and how it went.' },
    { criterion: 'Grammar', points: 18, maxPoints: 30, note: '跟 + person goes before the verb.' },
    { criterion: 'Vocabulary', points: 18, maxPoints: 20, note: '骑车 and 周末 fit this level well.' },
    { criterion: 'Characters', points: 15, maxPoints: 20, note: 'Write 得, not 的, after a verb.' },
  ],
  corrected: '周末我跟朋友骑车去公园。天气很好，我们玩得很高兴。',
};

/** A pending answer, which `ASSESSMENT` corrects. */
export function createWritingGrade(fields: Partial<WritingGrade> = {}): WritingGrade {
  return {
    id: 'attempt',
    exerciseId: COMPOSITION.id,
    text: '周末我骑车去公园跟朋友。天气很好，我们玩的很高兴。',
    mode: 'practice',
    durationMs: 60_000,
    submittedAt: Date.parse('2027-01-11T09:00:00'),
    submittedOn: '2027-01-11',
    status: 'pending',
    ...fields,
  };
}
