import type { ChoiceExercise } from '@/domain/content/exercise';

export function createChoiceExercise(id: string, optionTexts: string[], answerIndex: number): ChoiceExercise {
  return {
    id,
    level: 1,
    section: 'reading',
    type: 'R4',
    pool: 'drill',
    order: 0,
    questionCount: 1,
    wordIds: [],
    explanation: 'It says tea.',
    translation: 'I drink tea.',
    interaction: 'choice',
    prompt: {
      text: '我~wǒ|喝~hē|茶~chá',
      questions: [{ options: optionTexts.map((text) => ({ text })), explanation: 'It says tea.' }],
    },
    answer: [answerIndex],
  };
}
