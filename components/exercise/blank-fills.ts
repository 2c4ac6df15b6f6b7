import type { BlankFill } from '@/components/chinese/cluster-view';
import type { Option } from '@/domain/content/exercise';

import { describeOption } from './option-list';

type BlankState = { selectedOption?: Option; correctOption?: Option; isRevealed: boolean; placeholder: string };

/** A blank shows its placeholder, then the chosen option, and the right one once revealed. */
export function createBlankFill({ selectedOption, correctOption, isRevealed, placeholder }: BlankState): BlankFill {
  if (isRevealed && correctOption) {
    return { text: describeOption(correctOption), color: 'success' };
  }
  return selectedOption
    ? { text: describeOption(selectedOption), color: 'primary' }
    : { text: placeholder, color: 'textMuted' };
}
