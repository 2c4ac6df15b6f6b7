import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DeferredContent } from '@/components/layout/deferred-content';
import { useTrackedOverlay } from '@/components/layout/overlay-tracking';
import { ModalFooter } from '@/components/layout/page';
import { ThemeRoot } from '@/components/theme/theme';
import { MAX_CONTENT_WIDTH, MOTION_DURATION_MS } from '@/constants/theme';

import { Button } from './button';
import { IconButton } from './icon-button';
import { Text } from './text';

type SheetProps = {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Stays visible while the content scrolls. */
  footer?: ReactNode;
};

/** A bottom sheet, open while it is mounted. */
export function Sheet({ title, onClose, children, footer }: SheetProps) {
  const insets = useSafeAreaInsets();
  useTrackedOverlay();
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent animationType="fade" onRequestClose={onClose}>
      <ThemeRoot>
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          <View className="flex-1 items-center justify-end bg-scrim/60" style={{ paddingTop: insets.top + 24 }}>
            <Pressable aria-hidden accessible={false} onPress={onClose} className="absolute inset-0" />
            <DeferredContent>
              {/* `entering` pins the animated view's initial frame, so this wrapper follows the keyboard instead. */}
              <View collapsable={false} style={{ width: '100%', maxWidth: MAX_CONTENT_WIDTH, flexShrink: 1 }}>
                <Animated.View entering={FadeInDown.duration(MOTION_DURATION_MS)} style={{ flexShrink: 1 }}>
                  <View
                    aria-modal
                    collapsable={false}
                    onAccessibilityEscape={onClose}
                    className="shrink rounded-t-hero border border-b-0 border-border bg-background pt-3"
                  >
                    <View className="flex-row items-center gap-2 pl-5 pr-2">
                      <Text role="heading" variant="title" className="flex-1">
                        {title}
                      </Text>
                      <IconButton icon="close" label="Close" onPress={onClose} />
                    </View>
                    <ScrollView keyboardShouldPersistTaps="handled">
                      <View className="gap-3 px-5 pt-2" style={{ paddingBottom: footer ? 8 : insets.bottom + 16 }}>
                        {children}
                      </View>
                    </ScrollView>
                    {footer && <ModalFooter>{footer}</ModalFooter>}
                  </View>
                </Animated.View>
              </View>
            </DeferredContent>
          </View>
        </KeyboardAvoidingView>
      </ThemeRoot>
    </Modal>
  );
}

type ConfirmSheetProps = {
  title: string;
  /** Names what is lost. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onClose: () => void;
};

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onClose,
}: ConfirmSheetProps) {
  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="textMuted">{message}</Text>
      <Button label={confirmLabel} variant="danger" onPress={onConfirm} />
      <Button label={cancelLabel} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
