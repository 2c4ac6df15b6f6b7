import type { ReactNode } from 'react';
import { View } from 'react-native';

type PageOverlayProps = {
  /** A whole page, or undefined to show `children`. */
  overlay: ReactNode;
  children: ReactNode;
};

/** Keeps `children` mounted under `overlay`, so that they keep their scroll position. */
export function PageOverlay({ overlay, children }: PageOverlayProps) {
  return (
    <View className="flex-1">
      <View className="flex-1" aria-hidden={Boolean(overlay)}>
        {children}
      </View>
      {overlay && <View className="absolute inset-0">{overlay}</View>}
    </View>
  );
}
