import { useState } from 'react';

import { useBackHandler } from '@/components/layout/use-back-handler';
import { isLastItemAnswered, type Session } from '@/domain/session/session';
import { useStores } from '@/stores/stores';

export function useSessionExit(session: Session) {
  const { advanceSession, exitSession } = useStores().sessionActions;
  const [isConfirmingExit, setIsConfirmingExit] = useState(false);

  function requestExit(): void {
    if (session.rewards || session.mode.kind !== 'checkpoint') {
      // No confirmation is needed: each answer is already recorded.
      exitSession(session);
    } else if (isLastItemAnswered(session)) {
      advanceSession(session);
    } else {
      setIsConfirmingExit(true);
    }
  }

  useBackHandler(requestExit);
  return {
    isConfirmingExit,
    requestExit,
    confirmExit: () => exitSession(session),
    cancelExit: () => setIsConfirmingExit(false),
  };
}
