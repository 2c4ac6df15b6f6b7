import { z } from 'zod';

/**
 * Text that the content build split into words: tokens joined by `|`, each `text~pinyin~entryId`.
 * Punctuation, digits and English have only the text. One string per text keeps the bundle small and quick to load.
 */
export const annotatedTextSchema = z.string();
export type AnnotatedText = z.infer<typeof annotatedTextSchema>;

export type Token = {
  text: string;
  pinyin?: string;
  /** The id of a word or a glossary entry. */
  entryId?: string;
};

export const BLANK = '____';
export const LINE_BREAK = '\n';
export const UNDERLINE_START = '<u>';
export const UNDERLINE_END = '</u>';

const TOKEN_SEPARATOR = '|';
const FIELD_SEPARATOR = '~';

export function parseTokens(annotatedText: AnnotatedText): Token[] {
  return annotatedText.split(TOKEN_SEPARATOR).map((encodedToken) => {
    const [text = '', pinyin, entryId] = encodedToken.split(FIELD_SEPARATOR);
    return { text, pinyin, entryId };
  });
}

export function encodeTokens(tokens: Token[]): AnnotatedText {
  return tokens
    .map(({ text, pinyin, entryId }) => [text, pinyin, entryId].filter(Boolean).join(FIELD_SEPARATOR))
    .join(TOKEN_SEPARATOR);
}

export function getPlainText(annotatedText: AnnotatedText): string {
  return parseTokens(annotatedText)
    .map((token) => token.text)
    .filter((text) => text !== UNDERLINE_START && text !== UNDERLINE_END)
    .join('');
}
