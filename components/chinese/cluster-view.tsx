import { memo } from 'react';
import { Text as NativeText, StyleSheet, View, type TextStyle } from 'react-native';

import { useLookup } from '@/components/lookup/lookup-context';
import { usePalette } from '@/components/theme/theme';
import { FONTS, MAX_FONT_SCALE, type ColorName, type Palette } from '@/constants/theme';
import type { Cluster, LayoutToken } from '@/domain/content/text-layout';

const LINE_HEIGHT_RATIO = 1.55;
const MAX_CENTERED_FILL_LENGTH = 2;

/** What a blank shows: the chosen text, or a placeholder such as its number. */
export type BlankFill = { text: string; color: ColorName; isActive?: boolean; onPress?: () => void };

export type TextAppearance = {
  fontSize: number;
  showsPinyin?: boolean;
  /** Off while a question is unanswered. */
  canLookUp?: boolean;
  highlightedEntryId?: string;
  blanks?: BlankFill[];
};

/** A word with the punctuation around it. */
export const ClusterView = memo(function ClusterView(props: TextAppearance & { cluster: Cluster }) {
  const { cluster, fontSize, showsPinyin, canLookUp, highlightedEntryId, blanks } = props;
  const palette = usePalette();
  const lookUp = useLookup();

  function renderToken(token: LayoutToken, key: number) {
    const isBlank = token.blankIndex !== undefined;
    const blank = blanks?.[token.blankIndex ?? -1];
    const isHighlighted = token.entryId !== undefined && token.entryId === highlightedEntryId;
    const color = palette[blank?.color ?? (isHighlighted ? 'primary' : 'text')];
    const hanzi = (
      <NativeText
        key={key}
        suppressHighlighting={!canLookUp}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onPress={canLookUp && token.entryId ? () => lookUp(token) : blank?.onPress}
        style={[
          styles.hanzi,
          { color, fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO) },
          token.isUnderlined && styles.underline,
          isBlank && [styles.blank, getBlankStyle(blank, fontSize, palette)],
        ]}
      >
        {isBlank ? (blank?.text ?? '\u00a0') : token.text}
      </NativeText>
    );
    // The blank of a character exercise shows its pinyin at every level.
    if (!token.pinyin || !(showsPinyin || isBlank)) {
      return hanzi;
    }
    return (
      <View key={key} style={styles.word}>
        <NativeText maxFontSizeMultiplier={MAX_FONT_SCALE} style={[styles.pinyin, { color: palette.textMuted }]}>
          {token.pinyin}
        </NativeText>
        {hanzi}
      </View>
    );
  }

  const tokens = cluster.map(renderToken);
  return tokens.length === 1 ? tokens : <View style={styles.cluster}>{tokens}</View>;
});

function getBlankStyle(blank: BlankFill | undefined, fontSize: number, palette: Palette): TextStyle {
  return {
    minWidth: fontSize * 2.4,
    textAlign: blank && blank.text.length > MAX_CENTERED_FILL_LENGTH ? 'left' : 'center',
    borderBottomColor: palette[blank?.color ?? 'textMuted'],
    backgroundColor: blank?.isActive ? palette.primarySoft : undefined,
  };
}

// A passage has hundreds of tokens, so they use plain styles, which cost less to render than class names.
const styles = StyleSheet.create({
  cluster: { flexDirection: 'row', alignItems: 'flex-end', maxWidth: '100%' },
  word: { alignItems: 'center' },
  hanzi: { fontFamily: FONTS.chinese, includeFontPadding: false, flexShrink: 1 },
  pinyin: { fontFamily: FONTS.sans, fontSize: 13, lineHeight: 18, includeFontPadding: false },
  underline: { textDecorationLine: 'underline' },
  blank: { borderBottomWidth: 2, marginHorizontal: 3, paddingHorizontal: 4 },
});
