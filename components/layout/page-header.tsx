import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';

type PageHeaderProps = {
  exit: 'back' | 'close';
  onExit: () => void;
  title?: string;
  /** Shown in place of a title, such as a progress bar. */
  children?: ReactNode;
  accessory?: ReactNode;
};

export function PageHeader({ exit, onExit, title, children, accessory }: PageHeaderProps) {
  return (
    <View className="min-h-16 flex-row items-center gap-2 py-2 pl-2.5 pr-5">
      {exit === 'back' ? (
        <IconButton icon="chevron-back" label="Back" color="text" onPress={onExit} />
      ) : (
        <IconButton icon="close" label="Close" onPress={onExit} />
      )}
      <View className="flex-1">
        {children}
        {title && (
          <Text role="heading" variant="title" numberOfLines={2} maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
        )}
      </View>
      {accessory}
    </View>
  );
}
