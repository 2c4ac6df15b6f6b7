import { uniqBy } from 'es-toolkit';

import { toLocalDate } from '@/domain/calendar/local-date';
import { buildEpisode } from '@/domain/episode/build-episode';
import { pickDrillExercises } from '@/domain/exam/pick-exercises';
import { buildWordQuestion } from '@/domain/review/word-question';
import { buildLesson } from '@/domain/unit-path/build-lesson';
import { buildCheckpoint } from '@/domain/unit-path/checkpoint';

import type { Session, SessionItem, SessionMode } from './session';
import {
  buildGrammarPracticeItems,
  buildReviewItems,
  createExerciseItem,
  isWordStudied,
  type BuildContext,
} from './session-items';

export function buildSession(id: string, mode: SessionMode, context: BuildContext): Session {
  const session = { id, mode, items: buildItems(mode, context), index: 0, outcomes: [], canListen: context.canListen };
  return mode.kind === 'episode' ? { ...session, episodeDate: toLocalDate(context.now) } : session;
}

function buildItems(mode: SessionMode, context: BuildContext): SessionItem[] {
  switch (mode.kind) {
    case 'episode':
      return buildEpisode(context);
    case 'lesson':
    case 'checkpoint': {
      const unit = context.content.findUnit(mode.unitId);
      const buildUnitItems = mode.kind === 'lesson' ? buildLesson : buildCheckpoint;
      return unit ? buildUnitItems(unit, context) : [];
    }
    case 'word':
      return buildWordPractice(mode.wordId, context);
    case 'grammar':
      return buildGrammarPracticeItems(mode.grammarId, context.content);
    case 'drill':
      return pickDrillExercises(mode, context).map((exercise) => createExerciseItem(exercise.id));
    case 'retry':
      return [...buildReviewItems(mode.wordIds, context), ...mode.exerciseIds.map(createExerciseItem)];
  }
}

/** Asks every question form that suits the word, after introducing it if it was never studied. */
function buildWordPractice(wordId: string, context: BuildContext): SessionItem[] {
  const word = context.content.findWord(wordId);
  if (!word) {
    return [];
  }
  const questions = uniqBy(
    [0, 1, 2, 3].map((rotationIndex) => buildWordQuestion(word, rotationIndex, context)),
    (question) => question.form,
  );
  return isWordStudied(context.learner, wordId) ? questions : [{ kind: 'word-introduction', wordId }, ...questions];
}
