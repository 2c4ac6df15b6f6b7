import { useRef, type ReactNode } from 'react';
import { Platform, ScrollView, TextInput, View, type LayoutChangeEvent } from 'react-native';

/** Room for a field's label above it, and for its error or counter below it. */
const FIELD_MARGIN = 28;

/** The scrolling body of a page. It keeps the focused field in view when the keyboard shrinks it. */
export function PageBody({ children }: { children: ReactNode }) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollOffsetRef = useRef(0);

  function revealFocusedField(event: LayoutChangeEvent): void {
    const viewportHeight = event.nativeEvent.layout.height;
    if (!contentRef.current) {
      return;
    }
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const offset = Math.min(top - FIELD_MARGIN, top + height + FIELD_MARGIN - viewportHeight);
      if (offset > scrollOffsetRef.current) {
        scrollRef.current?.scrollTo({ y: offset });
      }
    });
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1 }}
      // Android's scroll view does this itself when it is resized.
      onLayout={Platform.OS === 'ios' ? revealFocusedField : undefined}
      onScroll={(event) => (scrollOffsetRef.current = event.nativeEvent.contentOffset.y)}
      scrollEventThrottle={100}
    >
      <View ref={contentRef} className="grow gap-3 px-5 pb-6 pt-1">
        {children}
      </View>
    </ScrollView>
  );
}
