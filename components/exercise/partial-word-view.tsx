import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { usePalette } from '@/components/theme/theme';
import { Glyph } from '@/components/ui/emblem';
import { PracticeCell } from '@/components/ui/practice-grid';
import { Text } from '@/components/ui/text';
import type { PartialWord } from '@/domain/content/exercise';

const CELL_SIZE = 84;
const GLYPH_SIZE = 64;

/** The stroke data has its origin at the bottom left, 124 units above the edge. */
const STROKE_TRANSFORM = 'translate(0 900) scale(1 -1)';

/** A word with one component left out, or the whole word once revealed. */
export function PartialWordView({ partialWord, isRevealed }: { partialWord: PartialWord; isRevealed: boolean }) {
  const { hanzi, pinyin, characterIndex, strokePaths } = partialWord;
  const palette = usePalette();
  const label = isRevealed ? `${hanzi}, ${pinyin}` : `${pinyin}, with a missing component`;
  return (
    <View accessible aria-label={label} className="items-center gap-1">
      <Text variant="large">{pinyin}</Text>
      <View className="flex-row gap-2">
        {[...hanzi].map((character, index) => (
          <PracticeCell key={index} size={CELL_SIZE}>
            {index === characterIndex && !isRevealed ? (
              <Svg width={GLYPH_SIZE + 6} height={GLYPH_SIZE + 6} viewBox="0 0 1024 1024">
                <G transform={STROKE_TRANSFORM}>
                  {strokePaths.map((path) => (
                    <Path key={path} d={path} fill={palette.primary} />
                  ))}
                </G>
              </Svg>
            ) : (
              <Glyph character={character} size={GLYPH_SIZE} color={index === characterIndex ? 'success' : 'text'} />
            )}
          </PracticeCell>
        ))}
      </View>
    </View>
  );
}
