import { z } from 'zod';

import { BLANK, encodeTokens, parseTokens, type AnnotatedText } from '@/domain/content/annotated-text';
import type { Content } from '@/domain/content/content';
import type { Word } from '@/domain/content/word';
import { shuffle, type Random } from '@/domain/random/random';

import { pickDistractors } from './pick-distractors';

/** In the order in which a maturing card meets them. */
const QUESTION_FORMS = ['hanzi-to-meaning', 'audio-to-word', 'meaning-to-hanzi', 'word-in-sentence'] as const;

export const wordQuestionSchema = z.object({
  kind: z.literal('word-question'),
  wordId: z.string(),
  form: z.enum(QUESTION_FORMS),
  optionWordIds: z.array(z.string()),
});
export type WordQuestion = z.infer<typeof wordQuestionSchema>;
export type QuestionForm = WordQuestion['form'];

export type QuestionContext = { content: Content; random: Random; canListen: boolean };

/** Builds a question whose form follows `rotationIndex`, or the next form that suits the word. */
export function buildWordQuestion(word: Word, rotationIndex: number, context: QuestionContext): WordQuestion {
  const form = QUESTION_FORMS.slice(rotationIndex % QUESTION_FORMS.length).find((candidate) =>
    isFormUsable(candidate, word, context),
  );
  const distractors = pickDistractors(word, context.content.getWords(word.level), context.random);
  return {
    kind: 'word-question',
    wordId: word.id,
    form: form ?? 'hanzi-to-meaning',
    optionWordIds: shuffle([word, ...distractors], context.random).map((option) => option.id),
  };
}

/** Returns the first example of `word` with a blank in place of the word, if the word occurs in it exactly once. */
export function findCloze(word: Word): { text: AnnotatedText; translation: string } | undefined {
  const [example] = word.examples;
  const tokens = example ? parseTokens(example.tokens) : [];
  if (!example || tokens.filter((token) => token.text === word.hanzi).length !== 1) {
    return undefined;
  }
  const clozeTokens = tokens.map((token) => (token.text === word.hanzi ? { text: BLANK } : token));
  return { text: encodeTokens(clozeTokens), translation: example.en };
}

function isFormUsable(form: QuestionForm, word: Word, { content, canListen }: QuestionContext): boolean {
  if (form === 'audio-to-word') {
    return canListen && isSpokenReliably(word, content);
  }
  return form !== 'word-in-sentence' || findCloze(word) !== undefined;
}

/** A synthetic voice may pick the wrong reading of a lone character that has several entries or a neutral tone. */
function isSpokenReliably(word: Word, content: Content): boolean {
  if (word.audioUrl !== undefined || word.hanzi.length > 1) {
    return true;
  }
  return !word.pinyinNumbered.endsWith('5') && content.findWordIdsByHanzi(word.hanzi).length === 1;
}
