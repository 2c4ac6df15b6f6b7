import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Page, type PageProps } from './page';
import { PageHeader } from './page-header';

const EDGE_WIDTH = 24;
const MIN_SWIPE_DISTANCE = 60;

type DetailPageProps = Omit<PageProps, 'header'> & {
  title: string;
  accessory?: ReactNode;
  /** Defaults to the previous screen. */
  onBack?: () => void;
};

/** A screen inside a tab, with a back button, and on iOS the swipe from the left edge. */
export function DetailPage({ title, accessory, onBack, footer, ...pageProps }: DetailPageProps) {
  const navigation = useNavigation();
  const goBack = onBack ?? navigation.goBack;
  const edgeSwipe = Gesture.Pan()
    .enabled(Platform.OS === 'ios')
    .hitSlop({ left: 0, width: EDGE_WIDTH })
    .activeOffsetX(10)
    .runOnJS(true)
    .onEnd((event) => event.translationX > MIN_SWIPE_DISTANCE && goBack());
  return (
    <GestureDetector gesture={edgeSwipe} touchAction="pan-y">
      <View collapsable={false} onAccessibilityEscape={() => goBack()} style={{ flex: 1 }}>
        <Page
          header={<PageHeader title={title} exit="back" onExit={goBack} accessory={accessory} />}
          footer={footer && <View className="gap-2 px-5 pb-3 pt-2">{footer}</View>}
          {...pageProps}
        />
      </View>
    </GestureDetector>
  );
}
