import { uniq } from 'es-toolkit';

import type { Level } from '@/domain/content/level';
import type { ReportError } from '../content-error';
import { getCharacterLevel, type Lexicon } from '../text/lexicon';
import { isHanzi } from '../text/markup';
import type { Segment } from '../text/segment';

/**
 * Reports a text of which over 5% (10% from level 5) is above `level`. One word above the level is always allowed.
 * Names do not count, and nor do words that occur in `exemptText`.
 */
export function checkVocabulary(
  segments: Segment[],
  { lexicon, level }: { lexicon: Lexicon; level: Level },
  report: ReportError,
  exemptText = '',
): void {
  const getLevel = ({ entry, candidates, text }: Segment) =>
    (entry ?? candidates[0])?.level ?? getCharacterLevel(lexicon, text);
  const words = segments.filter(({ text, entry }) => isHanzi(text) && entry?.kind !== 'name');
  const wordsAboveLevel = words.filter((word) => getLevel(word) > level && !exemptText.includes(word.text));
  const labels = uniq(wordsAboveLevel.map((word) => `${word.text}(${getLevel(word)})`));
  const allowedCount = Math.max(1, Math.floor(words.length * (level >= 5 ? 0.1 : 0.05)));
  if (labels.length > 1 && wordsAboveLevel.length > allowedCount) {
    report(
      `${wordsAboveLevel.length} of ${words.length} words are above level ${level}, at most ${allowedCount} may be: ${labels.join(' ')}`,
    );
  }
}
