import {
  BLANK,
  LINE_BREAK,
  parseTokens,
  UNDERLINE_END,
  UNDERLINE_START,
  type AnnotatedText,
  type Token,
} from './annotated-text';

const CLOSING_PUNCTUATION_PATTERN = /^[，。、；：？！”’）》…—,.;:?!%)]/;
const OPENING_PUNCTUATION_PATTERN = /[“‘（《(]$/;

export type LayoutToken = Token & { isUnderlined: boolean; blankIndex?: number };

/** Tokens that stay on one line: a word with the punctuation around it. */
export type Cluster = LayoutToken[];

/** Splits `text` into paragraphs of clusters. Lines may break only between clusters. */
export function layOutParagraphs(text: AnnotatedText): Cluster[][] {
  let paragraph: Cluster[] = [];
  const paragraphs = [paragraph];
  let isUnderlined = false;
  let blankCount = 0;
  for (const token of parseTokens(text)) {
    if (token.text === LINE_BREAK) {
      paragraph = [];
      paragraphs.push(paragraph);
    } else if (token.text === UNDERLINE_START || token.text === UNDERLINE_END) {
      isUnderlined = token.text === UNDERLINE_START;
    } else {
      appendToken(paragraph, { ...token, isUnderlined, blankIndex: token.text === BLANK ? blankCount++ : undefined });
    }
  }
  return paragraphs.filter((clusters) => clusters.length > 0);
}

function appendToken(paragraph: Cluster[], token: LayoutToken): void {
  const lastCluster = paragraph.at(-1);
  const previousText = lastCluster?.at(-1)?.text ?? '';
  if (lastCluster && (CLOSING_PUNCTUATION_PATTERN.test(token.text) || OPENING_PUNCTUATION_PATTERN.test(previousText))) {
    lastCluster.push(token);
  } else {
    paragraph.push([token]);
  }
}
