import { UNDERLINE_END, UNDERLINE_START } from '@/domain/content/annotated-text';
import { formatPinyin, isNumeral, type Segment } from './segment';

const LATIN_PUNCTUATION: Record<string, string> = {
  '。': '.',
  '，': ',',
  '、': ',',
  '？': '?',
  '！': '!',
  '：': ':',
  '；': ';',
  '（': '(',
  '）': ')',
  '《': '“',
  '》': '”',
  '……': '…',
  '——': '—',
  [UNDERLINE_START]: '',
  [UNDERLINE_END]: '',
};

/** Writes a sentence in pinyin, with Latin punctuation and a capital at the start of each sentence. */
export function formatSentencePinyin(segments: Segment[]): string {
  return segments
    .map((segment, index) => {
      const word = formatPinyin(segment) ?? LATIN_PUNCTUATION[segment.text] ?? segment.text;
      return continuesWord(segments[index - 1]?.text, segment.text) ? word.replace(/^(?=[èé])/, "'") : ` ${word}`;
    })
    .join('')
    .replace(/ +(?=[.,?!:;)”’…])|(?<=[(“‘]) +/g, '')
    .replace(/ +/g, ' ')
    .trim()
    .replace(/(?<=^“?|[.?!]”? “?|: “)\p{Ll}/gu, (letter) => letter.toUpperCase());
}

function continuesWord(previousText: string | undefined, text: string): boolean {
  if (previousText === undefined) {
    return false;
  }
  const continuesNumber =
    isNumeral(previousText) && isNumeral(text) && (previousText === '十' || '十百千'.includes(text));
  return text === '们' || continuesNumber;
}
