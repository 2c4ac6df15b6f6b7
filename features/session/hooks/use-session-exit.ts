import { useState } from 'react';

import { useBackHandler } from '@/components/layout/use-back-handler';
import type { MilestoneDefinition } from '@/domain/progress/milestone';
import { findExitMilestones } from '@/domain/session/advance-session';
import { isLastItemAnswered, type Session } from '@/domain/session/session';
import { useServices } from '@/services/services';
import { useContent } from '@/stores/hooks/use-content';
import { useStores } from '@/stores/stores';

export function useSessionExit(session: Session) {
  const { learnerStore, sessionActions } = useStores();
  const { getNow } = useServices();
  const content = useContent();
  const [isConfirmingExit, setIsConfirmingExit] = useState(false);
  const [exitMilestones, setExitMilestones] = useState<MilestoneDefinition[]>([]);

  function confirmExit(): void {
    const milestones = findExitMilestones(session, {
      learner: learnerStore.getState().learner,
      content,
      now: getNow(),
    });
    if (milestones.length > 0) {
      setExitMilestones(milestones);
    } else {
      sessionActions.closeSession();
    }
  }

  function requestExit(): void {
    if (exitMilestones.length > 0) {
      sessionActions.closeSession();
    } else if (session.mode.kind !== 'checkpoint') {
      // No confirmation is needed: each answer is already recorded.
      confirmExit();
    } else if (isLastItemAnswered(session)) {
      sessionActions.advanceSession(session);
    } else {
      setIsConfirmingExit(true);
    }
  }

  useBackHandler(requestExit);
  return { isConfirmingExit, exitMilestones, requestExit, confirmExit, cancelExit: () => setIsConfirmingExit(false) };
}
