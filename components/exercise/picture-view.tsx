import { useState } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { Text } from '@/components/ui/text';
import { parsePicture, type PictureElement } from '@/domain/content/picture';
import { useContent } from '@/stores/hooks/use-content';

const INITIAL_WIDTH = 100;
const HEIGHT_RATIO = 0.75;

/** A scene of icons that fills the width of its parent. */
export function PictureView({ picture }: { picture: string }) {
  const content = useContent();
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const rows = parsePicture(picture);
  const columnCount = Math.max(...rows.map((row) => row.length));
  const size = Math.min((width * 0.92) / columnCount, (width * HEIGHT_RATIO * 0.86) / rows.length);
  return (
    <View
      accessible
      role="img"
      aria-label={describePicture(picture)}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      className="w-full items-center justify-center overflow-hidden rounded-xl bg-picture-background"
      style={{ aspectRatio: 1 / HEIGHT_RATIO }}
    >
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} className="flex-row items-center">
          {row.map((element, index) =>
            element.kind === 'icon' ? (
              <SvgXml
                key={index}
                xml={`<svg viewBox="0 0 32 32">${content.findIcon(element.name)?.body ?? ''}</svg>`}
                width={size}
                height={size}
              />
            ) : (
              <PictureLabel key={index} text={element.text} maxWidth={(width * 0.92) / row.length} maxHeight={size} />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

function PictureLabel({ text, maxWidth, maxHeight }: { text: string; maxWidth: number; maxHeight: number }) {
  const fontSize = Math.min(maxHeight * 0.55, maxWidth / (text.length * 0.72));
  return (
    <Text variant="heading" color="onPicture" allowFontScaling={false} style={{ fontSize, lineHeight: fontSize * 1.3 }}>
      {text}
    </Text>
  );
}

export function describePicture(picture: string): string {
  const describeElement = (element: PictureElement) =>
    element.kind === 'icon' ? element.name.replaceAll('-', ' ') : element.text;
  return parsePicture(picture)
    .map((row) => row.map(describeElement).join(', '))
    .join(' above ');
}
