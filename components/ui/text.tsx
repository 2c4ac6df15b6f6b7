import { Children, type ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { usePalette } from '@/components/theme/theme';
import { FONTS, MAX_FONT_SCALE, TEXT_STYLES, type ColorName, type TextVariant } from '@/constants/theme';
import { bindHanzi } from '@/domain/text/bind-hanzi';

/** Tells English prose or a grammar pattern from text that is only Chinese. */
const MIXED_TEXT_PATTERN = /[a-z …]/i;
const CHINESE_RUN_PATTERN = /((?:[\u2060\u2e80-\u9fff\uff00-\uffef]|……)+)/;
/** Large type grows less than body text, as in the system's own styles, so that a long word still fits a line. */
const HEADLINE_MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { display: 1.5, title: 1.75 };

export type AppTextProps = TextProps & { variant?: TextVariant; color?: ColorName };

/** All text of the app. A nested `Text` must repeat its parent's variant, since each sets its own font. */
export function Text({ variant = 'body', color = 'text', style, children, ...props }: AppTextProps) {
  const palette = usePalette();
  const isChineseVariant = variant === 'chinese' || variant === 'headword';
  const isMixedText = !isChineseVariant && typeof children === 'string' && MIXED_TEXT_PATTERN.test(children);
  const boundChildren = isMixedText ? bindHanzi(children) : children;
  return (
    <NativeText
      // A screen reader receives the text without word joiners.
      aria-label={isMixedText && boundChildren !== children ? children : undefined}
      maxFontSizeMultiplier={HEADLINE_MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      style={[TEXT_STYLES[variant], { color: palette[color], includeFontPadding: false }, style]}
      {...props}
    >
      {isChineseVariant ? children : Children.map(boundChildren, applyChineseFont)}
    </NativeText>
  );
}

/** The system's fallback font draws Japanese character forms on a phone with a Japanese locale. */
function applyChineseFont(child: ReactNode): ReactNode {
  if (typeof child !== 'string' || !CHINESE_RUN_PATTERN.test(child)) {
    return child;
  }
  return child.split(CHINESE_RUN_PATTERN).map((run, index) =>
    index % 2 === 0 ? (
      run
    ) : (
      <NativeText key={index} style={{ fontFamily: FONTS.chinese }}>
        {run}
      </NativeText>
    ),
  );
}
