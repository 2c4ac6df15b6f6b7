import { difference } from 'es-toolkit';

import { applyEdits, mergeBatches, type Edits } from '@/domain/learner/learner';
import { createKnownCard } from '@/domain/review/schedule-review';
import { buildPath, listNewWordIds, listRemainingWordIds } from '@/domain/unit-path/build-path';
import { buildReplacementItem } from '@/domain/unit-path/checkpoint';
import { saveDraft } from '@/domain/writing/save-draft';

import { saveSession } from './advance-session';
import { findCurrentOutcome, type Session, type SessionItem } from './session';
import { buildQuestionItems, isWordStudied, requiresAudio, type BuildContext } from './session-items';

/** Gives the word that is being introduced a review card, and puts the next new word in its place. */
export function markWordKnown(session: Session, context: BuildContext): Edits {
  const introduction = session.items[session.index];
  if (introduction?.kind !== 'word-introduction') {
    return {};
  }
  const { wordId } = introduction;
  const edits: Edits = { cards: isWordStudied(context.learner, wordId) ? [] : [createKnownCard(wordId, context.now)] };
  const nextContext = { ...context, learner: applyEdits(context.learner, edits, context.now) };
  // A word with a card came from the reviews, not from the day's new words.
  const nextWordIds = context.learner.cards.has(wordId) ? [] : listUntaughtWordIds(session, nextContext).slice(0, 1);
  const items = session.items.flatMap((item): SessionItem[] => {
    if (!('wordId' in item) || item.wordId !== wordId) {
      return [item];
    }
    return item.kind === 'word-question'
      ? buildQuestionItems(nextWordIds, nextContext)
      : nextWordIds.map((nextWordId) => ({ kind: 'word-introduction', wordId: nextWordId }));
  });
  return mergeBatches(edits, saveSession({ ...session, items }, nextContext));
}

/** Drops the current item without penalty. */
export function skipItem(session: Session, context: BuildContext): Edits {
  return saveSession(
    dropRemainingItems(session, (_item, index) => index === session.index, context),
    context,
  );
}

/** Drops every remaining item that needs audio, without penalty. */
export function stopListening(session: Session, context: BuildContext): Edits {
  const silentSession = dropRemainingItems(session, (item) => requiresAudio(item, context.content), context);
  return saveSession({ ...silentSession, canListen: false }, context);
}

/** Lets the learner answer the current exercise again, starting from the text that they submitted. */
export function reviseAnswer(session: Session, text: string, { learner }: BuildContext): Edits {
  const item = session.items[session.index];
  if (item?.kind !== 'exercise') {
    return {};
  }
  const index = session.index + 1;
  const items = [...session.items.slice(0, index), item, ...session.items.slice(index)];
  return mergeBatches(
    { documents: { session: { ...session, items, index } } },
    saveDraft(learner, item.exerciseId, text),
  );
}

/** A dropped audio question on a word is asked in writing instead, and a checkpoint replaces any other item. */
function dropRemainingItems(
  session: Session,
  shouldDrop: (item: SessionItem, index: number) => boolean,
  context: BuildContext,
): Session {
  const checkpoint = session.mode.kind === 'checkpoint' ? context.content.findUnit(session.mode.unitId) : undefined;
  const firstUnansweredIndex = session.index + (findCurrentOutcome(session) ? 1 : 0);
  const items: SessionItem[] = [];
  for (const [index, item] of session.items.entries()) {
    if (index < firstUnansweredIndex || !shouldDrop(item, index)) {
      items.push(item);
    } else if (item.kind === 'word-question' && item.form === 'audio-to-word') {
      items.push({ ...item, form: 'meaning-to-hanzi' });
    } else if (checkpoint) {
      items.push(...buildReplacementItem(checkpoint, [...session.items, ...items], context));
    }
  }
  return { ...session, items };
}

function listUntaughtWordIds({ mode, items }: Session, { learner, content }: BuildContext): string[] {
  const sessionWordIds = items.flatMap((item) => ('wordId' in item ? item.wordId : []));
  if (mode.kind === 'episode') {
    return difference(listNewWordIds(buildPath(learner, content, learner.settings.currentLevel)), sessionWordIds);
  }
  const unit = mode.kind === 'lesson' ? content.findUnit(mode.unitId) : undefined;
  return unit ? difference(listRemainingWordIds(unit, learner, content), sessionWordIds) : [];
}
