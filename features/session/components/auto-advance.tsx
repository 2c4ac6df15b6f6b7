import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { findCurrentOutcome, supportsAutoAdvance, type Session } from '@/domain/session/session';
import { useSettings } from '@/stores/hooks/use-learner';
import { useStores } from '@/stores/stores';

const AUTO_ADVANCE_DELAY_MS = 1_500;

/** Advances `session` after a correct answer. A touch on `children` after the answer, such as a lookup, cancels it. */
export function AutoAdvance({ session, children }: { session: Session; children: ReactNode }) {
  const { advanceSession } = useStores().sessionActions;
  const [isCanceled, setIsCanceled] = useState(false);
  const verdicts = findCurrentOutcome(session)?.verdicts ?? [];
  const isCorrect = verdicts.length > 0 && verdicts.every(Boolean);
  const shouldAdvance = useSettings().autoAdvance && supportsAutoAdvance(session.mode) && isCorrect && !isCanceled;

  useEffect(() => {
    const timer = shouldAdvance ? setTimeout(() => advanceSession(session), AUTO_ADVANCE_DELAY_MS) : undefined;
    return () => clearTimeout(timer);
  }, [advanceSession, session, shouldAdvance]);

  return (
    <View className="flex-1" onTouchStart={() => setIsCanceled(isCorrect)}>
      {children}
    </View>
  );
}
