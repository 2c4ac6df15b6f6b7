import { sumBy } from 'es-toolkit';

import type { ExerciseSource, OptionSource } from '../source/schemas';
import { countHanzi, removeMarkup, removeSpeakerLabels } from '../text/markup';

export type Stimulus = {
  text: string;
  hanziCount: number;
  /** `hanziCount` plus the hanzi of the answers that fill its blanks. */
  filledHanziCount: number;
  /** Present for audio. */
  turnCount?: number;
};

type Measurements = { questionCount: number; stimuli: Stimulus[]; optionLists: OptionSource[][] };

function measureStimulus(
  { audio, text, word }: { audio?: string[]; text?: string; word?: string },
  answers: OptionSource[] = [],
): Stimulus {
  const plainText = removeSpeakerLabels(removeMarkup(audio?.join('\n') ?? text ?? word ?? ''));
  const hanziCount = countHanzi(plainText);
  const answerHanziCount = sumBy(answers, (answer) => (typeof answer === 'string' ? countHanzi(answer) : 0));
  return {
    text: plainText,
    hanziCount,
    filledHanziCount: hanziCount + (plainText.includes('____') ? answerHanziCount : 0),
    turnCount: audio?.length,
  };
}

export function measureExercise(source: ExerciseSource): Measurements {
  switch (source.interaction) {
    case 'choice':
      return {
        questionCount: source.questions.length,
        stimuli: [
          measureStimulus(
            source,
            source.questions.map(({ answer }) => answer),
          ),
        ],
        optionLists: source.questions.map(({ answer, distractors }) => [answer, ...distractors]),
      };
    case 'matching': {
      const answers = source.questions.map(({ answer }) => answer);
      return {
        questionCount: answers.length,
        stimuli: source.text
          ? [measureStimulus(source, answers)]
          : source.questions.map((question) => measureStimulus(question, [question.answer])),
        optionLists: [[...answers, ...(source.example ? [source.example.answer] : []), ...source.distractors]],
      };
    }
    case 'paragraph-order':
      return {
        questionCount: source.paragraphs.length,
        stimuli: source.paragraphs.map((text) => measureStimulus({ text })),
        optionLists: [],
      };
    case 'sentence-order':
      return { questionCount: 1, stimuli: [measureStimulus({ text: source.pieces.join('') })], optionLists: [] };
    case 'character':
      return { questionCount: 1, stimuli: [measureStimulus(source)], optionLists: [] };
    case 'composition':
      return { questionCount: 1, stimuli: [measureStimulus({ text: source.modelAnswer })], optionLists: [] };
  }
}
