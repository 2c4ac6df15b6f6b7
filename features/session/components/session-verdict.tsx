import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { VerdictPanel } from '@/components/exercise/verdict-panel';
import { supportsAutoAdvance, type Session } from '@/domain/session/session';
import { useSettings } from '@/stores/hooks/use-learner';
import { useStores } from '@/stores/stores';

const AUTO_ADVANCE_DELAY_MS = 1_500;

type SessionVerdictProps = { session: Session; verdicts: boolean[]; children?: ReactNode };

/** The verdict panel with auto-advance. Touching the panel, to read or look up a word, cancels the timer. */
export function SessionVerdict({ session, verdicts, children }: SessionVerdictProps) {
  const { advanceSession } = useStores().sessionActions;
  const [isTouched, setIsTouched] = useState(false);
  const shouldAutoAdvance =
    useSettings().autoAdvance && supportsAutoAdvance(session.mode) && verdicts.every(Boolean) && !isTouched;

  useEffect(() => {
    const timer = shouldAutoAdvance ? setTimeout(() => advanceSession(session), AUTO_ADVANCE_DELAY_MS) : undefined;
    return () => clearTimeout(timer);
  }, [advanceSession, session, shouldAutoAdvance]);

  return (
    <View onTouchStart={() => setIsTouched(true)}>
      <VerdictPanel verdicts={verdicts} onNext={() => advanceSession(session)}>
        {children}
      </VerdictPanel>
    </View>
  );
}
