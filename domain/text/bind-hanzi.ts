const WORD_JOINER = '\u2060';
const HANZI_RUN_PATTERN = /[\u3400-\u9fff]+/g;
/** A longer run is a quotation, which must stay breakable to fit a line. */
const MAX_BOUND_RUN_LENGTH = 4;

/**
 * Puts a word joiner between the characters of each short run of hanzi in `text`, so that the run wraps as one word.
 * The fonts need no glyph for it: text shapers give a default-ignorable character zero width.
 */
export function bindHanzi(text: string): string {
  return text.replace(HANZI_RUN_PATTERN, (run) =>
    run.length > MAX_BOUND_RUN_LENGTH ? run : [...run].join(WORD_JOINER),
  );
}
