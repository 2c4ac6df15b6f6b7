import type { Content } from '@/domain/content/content';
import { applyEdits, type Edits, type Learner } from '@/domain/learner/learner';
import { createSelectionResponse, type ItemResponse } from '@/domain/scoring/response';
import { advanceSession } from '@/domain/session/advance-session';
import { answerItem, type SessionContext } from '@/domain/session/answer-item';
import { buildSession } from '@/domain/session/build-session';
import type { Session, SessionItem, SessionMode } from '@/domain/session/session';

import { createExerciseResponse } from './exercise-responses';
import { createLearner, createRuleContext } from './fixtures';
import { TEST_START_TIME } from './test-services';

export function createItemResponse(item: SessionItem | undefined, isCorrect: boolean, content: Content): ItemResponse {
  const exercise = item?.kind === 'exercise' ? content.findExercise(item.exerciseId) : undefined;
  if (exercise) {
    return createExerciseResponse(exercise, isCorrect);
  }
  const optionIndex =
    item?.kind === 'word-question' ? item.optionWordIds.findIndex((id) => (id === item.wordId) === isCorrect) : null;
  return createSelectionResponse([optionIndex]);
}

/** Plays sessions through the rules alone, without stores or screens. */
export class SessionDriver {
  constructor(
    public learner: Learner = createLearner(),
    public now: Date = TEST_START_TIME,
  ) {}

  get session(): Session {
    if (!this.learner.session) {
      throw new Error('No session was started');
    }
    return this.learner.session;
  }

  start(mode: SessionMode): this {
    return this.applyEdits((context) => ({ documents: { session: buildSession('session', mode, context) } }));
  }

  apply(rule: (session: Session, context: SessionContext) => Edits): this {
    return this.applyEdits((context) => rule(this.session, context));
  }

  answer(isCorrect: boolean, durationMs = 5_000): this {
    return this.apply((session, context) => {
      const response = createItemResponse(session.items[session.index], isCorrect, context.content);
      return answerItem(session, { response, durationMs, isHintUsed: false }, context);
    });
  }

  /** Answers every remaining item; `isCorrect` receives the number of answers given so far. */
  finish(isCorrect: (answerCount: number) => boolean = () => true): this {
    while (this.session.index < this.session.items.length) {
      this.answer(isCorrect(this.session.outcomes.length)).apply(advanceSession);
    }
    return this;
  }

  private applyEdits(createEdits: (context: SessionContext) => Edits): this {
    const context = createRuleContext({ learner: this.learner, now: this.now });
    this.learner = applyEdits(this.learner, createEdits(context), this.now);
    return this;
  }
}
