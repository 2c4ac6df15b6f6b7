import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';

import { Page, type PageProps } from './page';

type TabPageProps = Omit<PageProps, 'header'> & {
  title: string;
  isChineseTitle?: boolean;
  accessory?: ReactNode;
};

/** The first screen of a tab. */
export function TabPage({ title, isChineseTitle, accessory, ...pageProps }: TabPageProps) {
  const header = (
    <View className="min-h-16 flex-row flex-wrap content-center items-center justify-between gap-x-3 px-5 py-2">
      <Text
        role="heading"
        variant={isChineseTitle ? 'headword' : 'display'}
        maxFontSizeMultiplier={1.4}
        style={{ fontSize: 30 }}
      >
        {title}
      </Text>
      {accessory}
    </View>
  );
  return <Page header={header} {...pageProps} />;
}
