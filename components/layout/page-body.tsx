import { sortBy } from 'es-toolkit';
import { useRef, useState, type ReactNode } from 'react';
import { Platform, ScrollView, TextInput, View, type HostInstance, type LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { calculateScrollOffset, type VerticalRange } from './scroll-offset';
import { KeptViewsContext } from './use-keep-in-view';

/** Room for a field's label above it, and for its error or counter below it. */
const FIELD_MARGIN = 28;
const KEPT_VIEW_MARGIN = 8;

/**
 * The scrolling body of a page. When the keyboard or a footer shrinks it, it scrolls to the focused field and to the
 * views of `useKeepInView`.
 */
export function PageBody({ children }: { children: ReactNode }) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollOffsetRef = useRef(0);
  const [keptViews] = useState(() => new Map<View, number>());
  const isReducedMotion = useReducedMotion();

  async function scrollToViews(views: HostInstance[], viewportHeight: number, margin: number): Promise<void> {
    const content = contentRef.current;
    if (!content) {
      return;
    }
    const targets = await Promise.all(views.map((view) => measureRange(view, content)));
    const offset = calculateScrollOffset({ top: scrollOffsetRef.current, height: viewportHeight }, targets, margin);
    if (offset !== scrollOffsetRef.current) {
      scrollRef.current?.scrollTo({ y: offset, animated: !isReducedMotion });
    }
  }

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // Android's scroll view follows the focused field itself when it is resized.
    const focusedField = Platform.OS === 'ios' && TextInput.State.currentlyFocusedInput();
    if (keptViews.size > 0) {
      const views = sortBy([...keptViews], [([, priority]) => priority]).map(([view]) => view);
      void scrollToViews(views, layout.height, KEPT_VIEW_MARGIN);
    } else if (focusedField) {
      void scrollToViews([focusedField], layout.height, FIELD_MARGIN);
    }
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1 }}
      onLayout={handleLayout}
      onScroll={(event) => (scrollOffsetRef.current = event.nativeEvent.contentOffset.y)}
      scrollEventThrottle={100}
    >
      <View ref={contentRef} className="grow gap-3 px-5 pb-6 pt-1">
        <KeptViewsContext value={keptViews}>{children}</KeptViewsContext>
      </View>
    </ScrollView>
  );
}

/** Never resolves for a `view` outside `content`, such as a field in a sheet above the page. */
function measureRange(view: HostInstance, content: HostInstance): Promise<VerticalRange> {
  return new Promise((resolve) =>
    view.measureLayout(content, (_left, top, _width, height) => resolve({ top, height })),
  );
}
