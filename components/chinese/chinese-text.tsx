import { uniqBy } from 'es-toolkit';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLookup } from '@/components/lookup/lookup-context';
import { BLANK, getPlainText, type AnnotatedText } from '@/domain/content/annotated-text';
import { layOutParagraphs } from '@/domain/content/text-layout';

import { ClusterView, type TextAppearance } from './cluster-view';

type ChineseTextProps = Partial<TextAppearance> & { text: AnnotatedText };

/** Chinese that wraps between words, with optional pinyin above each word. */
export function ChineseText({ text, fontSize = 21, blanks, ...appearance }: ChineseTextProps) {
  const paragraphs = useMemo(() => layOutParagraphs(text), [text]);
  const label = useMemo(() => getPlainText(text).replaceAll(BLANK, '（空格）'), [text]);
  const lookUp = useLookup();
  // VoiceOver reads the text as one element and cannot reach its words, so each lookup is an action.
  const lookupTokens = appearance.canLookUp
    ? uniqBy(
        paragraphs.flat(2).filter((token) => token.entryId),
        (token) => token.text,
      )
    : [];
  return (
    <View
      accessible
      accessibilityActions={lookupTokens.map((token) => ({ name: token.text, label: `Look up ${token.text}` }))}
      onAccessibilityAction={({ nativeEvent }) => {
        const selectedToken = lookupTokens.find((token) => token.text === nativeEvent.actionName);
        if (selectedToken) {
          lookUp(selectedToken);
        }
      }}
      accessibilityLanguage="zh-CN"
      aria-label={label}
      style={styles.text}
    >
      {paragraphs.map((clusters, paragraphIndex) => (
        <View key={paragraphIndex} style={[styles.paragraph, appearance.showsPinyin && styles.spacedParagraph]}>
          {clusters.map((cluster, clusterIndex) => (
            <ClusterView
              key={clusterIndex}
              cluster={cluster}
              fontSize={fontSize}
              // Only clusters with a blank receive the fills, so choosing an option redraws no other word.
              blanks={cluster.some((token) => token.blankIndex !== undefined) ? blanks : undefined}
              {...appearance}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  text: { gap: 6, flexShrink: 1 },
  paragraph: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end' },
  spacedParagraph: { columnGap: 6, rowGap: 2 },
});
