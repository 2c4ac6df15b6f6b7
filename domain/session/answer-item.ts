import { omit } from 'es-toolkit';

import { mergeBatches, type Edits, type RuleContext } from '@/domain/learner/learner';
import { shuffle } from '@/domain/random/random';
import type { WordQuestion } from '@/domain/review/word-question';
import {
  recordExerciseAnswer,
  recordPendingWriting,
  recordWordAnswer,
  requiresGrader,
} from '@/domain/scoring/record-answer';
import type { ItemResponse } from '@/domain/scoring/response';
import { scoreExercise } from '@/domain/scoring/score-exercise';
import { saveDraft } from '@/domain/writing/save-draft';

import { findCurrentOutcome, getAttemptMode, type Outcome, type Session } from './session';
import type { BuildContext } from './session-items';

export type SessionContext = BuildContext & RuleContext & { isSignedIn: boolean };
export type ItemAnswer = { response: ItemResponse; durationMs: number; isHintUsed: boolean };

/** Records the answer to the current item. A second answer to the same item changes nothing. */
export function answerItem(session: Session, answer: ItemAnswer, context: SessionContext): Edits {
  const item = session.items[session.index];
  if (findCurrentOutcome(session)) {
    return {};
  }
  if (item?.kind === 'word-question') {
    return answerWordQuestion(session, item, answer, context);
  }
  return item?.kind === 'exercise' ? answerExercise(session, item.exerciseId, answer, context) : {};
}

function answerWordQuestion(
  session: Session,
  question: WordQuestion,
  answer: ItemAnswer,
  context: SessionContext,
): Edits {
  const { wordId } = question;
  const isCorrect = answer.response.selections[0] === question.optionWordIds.indexOf(wordId);
  const mode = getAttemptMode(session.mode);
  const edits = recordWordAnswer(context.learner, { ...answer, wordId, isCorrect, mode }, context);
  const askedCount = session.items.filter((item) => item.kind === 'word-question' && item.wordId === wordId).length;
  const shouldRepeat = !isCorrect && askedCount === 1 && ['episode', 'lesson'].includes(session.mode.kind);
  const repeatedQuestion = { ...question, optionWordIds: shuffle(question.optionWordIds, context.random) };
  const items = shouldRepeat ? [...session.items, repeatedQuestion] : session.items;
  return mergeBatches(edits, addOutcome({ ...session, items }, answer, { verdicts: [isCorrect] }));
}

function answerExercise(session: Session, exerciseId: string, answer: ItemAnswer, context: SessionContext): Edits {
  const { learner, content, now } = context;
  const exercise = content.findExercise(exerciseId);
  if (!exercise) {
    return {};
  }
  const exerciseAnswer = { ...answer, exercise, mode: getAttemptMode(session.mode) };
  const verdicts = exercise.interaction === 'composition' ? [] : scoreExercise(exercise, answer.response);
  const draftEdits = saveDraft(learner, exerciseId, '');
  if (!requiresGrader(exercise, exerciseAnswer.mode, context.isSignedIn)) {
    return mergeBatches(
      recordExerciseAnswer(learner, exerciseAnswer, context),
      draftEdits,
      addOutcome(session, answer, { verdicts }),
    );
  }
  const gradedAttemptId = context.createId();
  const edits = recordPendingWriting(learner, gradedAttemptId, exerciseAnswer, now);
  return mergeBatches(edits, draftEdits, addOutcome(session, answer, { verdicts, gradedAttemptId }));
}

function addOutcome(
  session: Session,
  { response, durationMs }: ItemAnswer,
  result: Pick<Outcome, 'verdicts' | 'gradedAttemptId'>,
): Edits {
  const outcome = { itemIndex: session.index, response, durationMs, ...result };
  return { documents: { session: { ...omit(session, ['openExercise']), outcomes: [...session.outcomes, outcome] } } };
}
