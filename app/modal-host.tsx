import { useEffect, useRef, type ReactNode } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { DeferredContent } from '@/components/layout/deferred-content';
import { useDeferredPresentation } from '@/components/layout/overlay-tracking';
import { BackHandlerContext } from '@/components/layout/use-back-handler';
import { LookupProvider } from '@/components/lookup/lookup-provider';
import { ThemeRoot, usePalette } from '@/components/theme/theme';
import type { SessionMode } from '@/domain/session/session';
import { SignInScreen } from '@/features/auth/screens/sign-in-screen';
import { MockExamScreen } from '@/features/mock-exam/screens/mock-exam-screen';
import { PlacementScreen } from '@/features/placement/screens/placement-screen';
import { PrimerLessonScreen } from '@/features/primer/screens/primer-lesson-screen';
import { ToneDrillScreen } from '@/features/primer/screens/tone-drill-screen';
import { SessionScreen } from '@/features/session/screens/session-screen';
import { useLearner } from '@/stores/hooks/use-learner';
import type { ModalRoute } from '@/stores/modal-store';
import { useStores } from '@/stores/stores';

/** Presents the open study session, or else the open modal route, above the tabs. */
export function ModalHost() {
  const { modalStore, sessionActions } = useStores();
  const session = useLearner((learner) => learner.session);
  const route = useStore(modalStore, (state) => state.route);
  const pendingMode = useStore(sessionActions.pendingSessionStore, (state) => state.mode);
  const backHandlerRef = useRef<() => void>(null);
  const close = session ? sessionActions.closeSession : modalStore.close;
  const goBack = () => (backHandlerRef.current ?? close)();
  const isOpen = session !== null || route !== null || pendingMode !== null;
  const isReducedMotion = useReducedMotion();
  const palette = usePalette();
  // iOS fades out a snapshot of an unmounted `Modal`, but the emptied content of one that is only hidden.
  if (!useDeferredPresentation(isOpen)) {
    return null;
  }
  return (
    <Modal
      animationType={isReducedMotion ? 'none' : 'fade'}
      backdropColor={palette.background}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={goBack}
    >
      <DeferredContent>
        {pendingMode && <SessionOpener mode={pendingMode} />}
        <GestureHandlerRootView style={{ flex: 1 }} collapsable={false} onAccessibilityEscape={goBack}>
          <ThemeRoot>
            <BackHandlerContext value={backHandlerRef}>
              {isOpen && (
                <LookupProvider>
                  {session ? <SessionScreen session={session} /> : route && renderRoute(route)}
                </LookupProvider>
              )}
            </BackHandlerContext>
          </ThemeRoot>
        </GestureHandlerRootView>
      </DeferredContent>
    </Modal>
  );
}

function SessionOpener({ mode }: { mode: SessionMode }) {
  const { openSession } = useStores().sessionActions;
  useEffect(() => openSession(mode), [mode, openSession]);
  return null;
}

function renderRoute(route: ModalRoute): ReactNode {
  switch (route.name) {
    case 'sign-in':
      return <SignInScreen />;
    case 'placement':
      return <PlacementScreen />;
    case 'mock-exam':
      return <MockExamScreen level={route.level} />;
    case 'primer-lesson':
      return <PrimerLessonScreen lessonId={route.lessonId} />;
    case 'tone-drill':
      return <ToneDrillScreen />;
  }
}
