import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DeferredContent } from './deferred-content';
import { FadeInView } from './fade-in-view';
import { PageBody } from './page-body';
import { SaveErrorBanner } from './save-error-banner';

const DOUBLE_TAP_INTERVAL_MS = 300;

export type PageProps = {
  header?: ReactNode;
  children: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Pass false when the body is a list that scrolls by itself; the body then has no margins. */
  isScrollable?: boolean;
};

/** A fixed header, a scrolling body and a footer, at most 720 wide. The body fades in after the other two. */
export function Page({ header, children, footer, isScrollable = true }: PageProps) {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View className="w-full max-w-content flex-1 self-center">
          {header}
          <SaveErrorBanner />
          <View className="flex-1">
            <DeferredContent>
              <FadeInView>{isScrollable ? <PageBody>{children}</PageBody> : children}</FadeInView>
            </DeferredContent>
          </View>
          {footer}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

/**
 * The footer of a full-screen flow or a sheet, clear of the home bar. It ignores the second tap of a double tap on the
 * footer that it replaced, which would otherwise skip a verdict, mark a word as known or submit a section.
 */
export function ModalFooter({ children }: { children: ReactNode }) {
  const [mountTimeMs] = useState(() => performance.now());
  return (
    <View
      onStartShouldSetResponderCapture={() => performance.now() - mountTimeMs < DOUBLE_TAP_INTERVAL_MS}
      className="gap-2 px-5 pt-2"
      style={{ paddingBottom: Math.max(useSafeAreaInsets().bottom, 12) }}
    >
      {children}
    </View>
  );
}
