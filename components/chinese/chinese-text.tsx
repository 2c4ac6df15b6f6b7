import { useMemo } from 'react';
import { Text as NativeText, StyleSheet, View, type TextStyle } from 'react-native';

import { useLookup } from '@/components/lookup/lookup-context';
import { usePalette } from '@/components/theme/theme';
import { FONTS, MAX_FONT_SCALE, type ColorName } from '@/constants/theme';
import { BLANK, getPlainText, type AnnotatedText } from '@/domain/content/annotated-text';
import { layOutParagraphs, type LayoutToken } from '@/domain/content/text-layout';

const LINE_HEIGHT_RATIO = 1.55;

/** What a blank shows: the chosen text, or a placeholder such as its number. */
export type BlankFill = { text: string; color: ColorName; isActive?: boolean; onPress?: () => void };

type ChineseTextProps = {
  text: AnnotatedText;
  fontSize?: number;
  showsPinyin?: boolean;
  /** Off while a question is unanswered. */
  canLookUp?: boolean;
  highlightedEntryId?: string;
  blanks?: BlankFill[];
};

/** Chinese that wraps between words, with optional pinyin above each word. */
export function ChineseText({
  text,
  fontSize = 21,
  showsPinyin,
  canLookUp,
  highlightedEntryId,
  blanks,
}: ChineseTextProps) {
  const palette = usePalette();
  const lookUp = useLookup();
  const paragraphs = useMemo(() => layOutParagraphs(text), [text]);
  const hanziStyle = { fontFamily: FONTS.chinese, fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO) };

  function renderToken(token: LayoutToken, key: number) {
    const isBlank = token.blankIndex !== undefined;
    const blank = token.blankIndex === undefined ? undefined : blanks?.[token.blankIndex];
    const isHighlighted = token.entryId !== undefined && token.entryId === highlightedEntryId;
    const color = palette[blank?.color ?? (isHighlighted ? 'primary' : 'text')];
    const blankStyle: TextStyle = {
      minWidth: fontSize * 2.4,
      textAlign: (blank?.text.length ?? 0) > 2 ? 'left' : 'center',
      borderBottomColor: blank ? color : palette.textMuted,
      backgroundColor: blank?.isActive ? palette.primarySoft : undefined,
    };
    const hanzi = (
      <NativeText
        key={key}
        suppressHighlighting={!canLookUp}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onPress={canLookUp && token.entryId ? () => lookUp(token) : blank?.onPress}
        style={[
          styles.hanzi,
          hanziStyle,
          { color },
          token.isUnderlined && styles.underline,
          isBlank && [styles.blank, blankStyle],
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

  return (
    <View
      accessible
      accessibilityLanguage="zh-CN"
      aria-label={getPlainText(text).replaceAll(BLANK, '（空格）')}
      style={styles.text}
    >
      {paragraphs.map((clusters, paragraphIndex) => (
        <View key={paragraphIndex} style={[styles.paragraph, showsPinyin && styles.spacedParagraph]}>
          {clusters.map((cluster, clusterIndex) =>
            cluster.length === 1 && cluster[0] ? (
              renderToken(cluster[0], clusterIndex)
            ) : (
              <View key={clusterIndex} style={styles.cluster}>
                {cluster.map(renderToken)}
              </View>
            ),
          )}
        </View>
      ))}
    </View>
  );
}

// A passage has hundreds of tokens, so they use plain styles, which cost less to render than class names.
const styles = StyleSheet.create({
  text: { gap: 6, flexShrink: 1 },
  paragraph: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end' },
  spacedParagraph: { columnGap: 6, rowGap: 2 },
  cluster: { flexDirection: 'row', alignItems: 'flex-end', maxWidth: '100%' },
  word: { alignItems: 'center' },
  hanzi: { includeFontPadding: false, flexShrink: 1 },
  pinyin: { fontFamily: FONTS.sans, fontSize: 13, lineHeight: 18, includeFontPadding: false },
  underline: { textDecorationLine: 'underline' },
  blank: { borderBottomWidth: 2, marginHorizontal: 3, paddingHorizontal: 4 },
});
