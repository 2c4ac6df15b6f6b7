import { ChineseText } from '@/components/chinese/chinese-text';
import type { BlankFill } from '@/components/chinese/cluster-view';
import { Card } from '@/components/ui/card';
import { getPlainText, type AnnotatedText } from '@/domain/content/annotated-text';

const MAX_SENTENCE_LENGTH = 40;

type PassageProps = { text: AnnotatedText; showsPinyin: boolean; isRevealed: boolean; blanks?: BlankFill[] };

/** A printed stimulus: a sentence in large type, or a longer text on a card. */
export function Passage({ text, showsPinyin, isRevealed, blanks }: PassageProps) {
  const isSentence = getPlainText(text).length <= MAX_SENTENCE_LENGTH;
  const chineseText = (
    <ChineseText
      text={text}
      fontSize={isSentence ? 24 : 20}
      showsPinyin={showsPinyin}
      canLookUp={isRevealed}
      blanks={blanks}
    />
  );
  return isSentence ? chineseText : <Card>{chineseText}</Card>;
}
