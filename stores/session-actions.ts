import { createStore } from 'zustand';

import type { Edits } from '@/domain/learner/learner';
import { createRandom } from '@/domain/random/random';
import { advanceSession, closeSession, exitSession } from '@/domain/session/advance-session';
import { answerItem, type ItemAnswer, type SessionContext } from '@/domain/session/answer-item';
import { buildSession } from '@/domain/session/build-session';
import { markWordKnown, reviseAnswer, skipItem, stopListening } from '@/domain/session/revise-items';
import type { Session, SessionMode } from '@/domain/session/session';
import type { Services } from '@/services/services';

import type { ContentStore } from './content-store';
import type { LearnerStore } from './learner-store';

type PathRequest = { passedCheckpointId?: string };
export type SessionActions = ReturnType<typeof createSessionActions>;

export function createSessionActions(
  { getNow, createId }: Pick<Services, 'getNow' | 'createId'>,
  learnerStore: LearnerStore,
  contentStore: ContentStore,
) {
  const pathRequestStore = createStore<PathRequest>(() => ({}));
  const pendingSessionStore = createStore<{ mode: SessionMode | null }>(() => ({ mode: null }));

  function createContext(canListen: boolean): SessionContext {
    return {
      learner: learnerStore.getState().learner,
      content: contentStore.getState().content,
      now: getNow(),
      random: createRandom(createId()),
      isSignedIn: learnerStore.accountId !== null,
      createId,
      canListen,
    };
  }

  /** Applies `rule` only while `shownSession` is current, so the second tap of a double tap does nothing. */
  function applyRule(shownSession: Session, rule: (session: Session, context: SessionContext) => Edits): void {
    if (learnerStore.getState().learner.session === shownSession) {
      learnerStore.edit(rule(shownSession, createContext(shownSession.canListen)));
    }
  }

  function closeOpenSession(): void {
    const { session } = learnerStore.getState().learner;
    if (session) {
      applyRule(session, closeSession);
    }
  }

  return {
    pendingSessionStore,
    /** Building a session takes about a frame, so the modal host presents itself first and then calls `openSession`. */
    startSession: (mode: SessionMode) => pendingSessionStore.setState({ mode }),
    openSession: (mode: SessionMode) => {
      pendingSessionStore.setState({ mode: null });
      learnerStore.edit({ documents: { session: buildSession(createId(), mode, createContext(true)) } });
    },
    closeSession: closeOpenSession,
    /** A session renders outside the navigation container, so a subscriber inside it opens the path. */
    closeSessionToPath: (passedCheckpointId: string) => {
      pathRequestStore.setState({ passedCheckpointId });
      closeOpenSession();
    },
    subscribeToPathRequests: (listener: (request: PathRequest) => void) => pathRequestStore.subscribe(listener),
    answerItem: (session: Session, answer: ItemAnswer) =>
      applyRule(session, (_session, context) => answerItem(session, answer, context)),
    reviseAnswer: (session: Session, text: string) =>
      applyRule(session, (_session, context) => reviseAnswer(session, text, context)),
    advanceSession: (session: Session) => applyRule(session, advanceSession),
    exitSession: (session: Session) => applyRule(session, exitSession),
    markWordKnown: (session: Session) => applyRule(session, markWordKnown),
    skipItem: (session: Session) => applyRule(session, skipItem),
    stopListening: (session: Session) => applyRule(session, stopListening),
  };
}
