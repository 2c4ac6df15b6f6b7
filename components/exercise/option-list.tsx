import { useWindowDimensions, View } from 'react-native';

import { ChineseText } from '@/components/chinese/chinese-text';
import { useIsShortWindow } from '@/components/layout/use-is-short-window';
import { getPlainText } from '@/domain/content/annotated-text';
import type { Option } from '@/domain/content/exercise';

import { getOptionLetter, OptionButton, type OptionState } from './option-button';
import { describePicture, PictureView } from './picture-view';

/** Options this short, such as a bank of words, fit two to a row. */
const MAX_COMPACT_LENGTH = 2;
const MIN_COMPACT_OPTION_COUNT = 4;
/** The window's width over the font scale. Below it, a word would break in half a row. */
const MIN_COMPACT_SCALED_WIDTH = 280;
const MIN_BANK_SIZE = 5;

type OptionListProps = {
  options: Option[];
  getState: (optionIndex: number) => OptionState;
  /** Undefined once the answer is revealed. */
  onSelect: ((optionIndex: number) => void) | undefined;
  showsPinyin: boolean;
  isDisabled?: boolean;
  getTag?: (optionIndex: number) => string | undefined;
  /** The option that the worked example uses. */
  lockedIndex?: number;
};

export function OptionList(props: OptionListProps) {
  const { options, getState, onSelect, showsPinyin, isDisabled, getTag, lockedIndex } = props;
  const isBank = options.length >= MIN_BANK_SIZE;
  const { width, fontScale } = useWindowDimensions();
  // A short window sets pictures three to a row, so that all are in view while the audio plays.
  const isShortWindow = useIsShortWindow();
  const isPictureGrid = options.some((option) => 'picture' in option);
  const isCompact =
    width / fontScale >= MIN_COMPACT_SCALED_WIDTH &&
    options.length >= MIN_COMPACT_OPTION_COUNT &&
    options.every((option) => describeOption(option).length <= MAX_COMPACT_LENGTH);
  const textLayout = isCompact ? 'compact' : 'row';
  const textCellClassName = isCompact ? 'w-1/2' : 'w-full';
  const pictureCellClassName = isBank || isShortWindow ? 'w-1/3' : 'w-1/2 max-w-56';
  return (
    <View role="radiogroup" className="-m-1 flex-row flex-wrap justify-center">
      {options.map((option, index) => (
        <View
          key={index}
          className={`p-1 ${isPictureGrid ? pictureCellClassName : textCellClassName} ${index === lockedIndex ? 'opacity-60' : ''}`}
        >
          <OptionButton
            marker={getOptionLetter(index)}
            label={describeOption(option)}
            state={getState(index)}
            tag={index === lockedIndex ? 'e.g.' : getTag?.(index)}
            layout={isPictureGrid ? 'tile' : textLayout}
            isDisabled={isDisabled}
            onPress={onSelect && index !== lockedIndex ? () => onSelect(index) : undefined}
          >
            <OptionContent
              option={option}
              fontSize={getOptionFontSize(options)}
              showsPinyin={showsPinyin}
              canLookUp={!onSelect}
            />
          </OptionButton>
        </View>
      ))}
    </View>
  );
}

type OptionContentProps = { option: Option; fontSize: number; showsPinyin: boolean; canLookUp: boolean };

export function OptionContent({ option, fontSize, showsPinyin, canLookUp }: OptionContentProps) {
  if ('picture' in option) {
    return <PictureView picture={option.picture} />;
  }
  return <ChineseText text={option.text} fontSize={fontSize} showsPinyin={showsPinyin} canLookUp={canLookUp} />;
}

/** Options that are all single characters or components differ by a few strokes, so they are set larger. */
export function getOptionFontSize(options: Option[]): number {
  return options.every((option) => describeOption(option).length === 1) ? 26 : 20;
}

export function describeOption(option: Option): string {
  return 'picture' in option ? describePicture(option.picture) : getPlainText(option.text);
}
