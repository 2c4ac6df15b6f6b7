import colors from './colors.json';

export type ColorScheme = keyof typeof colors;
export type Palette = (typeof colors)[ColorScheme];
export type ColorName = keyof Palette;

export const PALETTES: Record<ColorScheme, Palette> = colors;

/** Android needs one family per weight. */
export const FONTS = {
  sans: 'Inter-Regular',
  sansBold: 'Inter-SemiBold',
  serif: 'SourceSerif4-SemiBold',
  chinese: 'NotoSansSC-Regular',
  chineseSerif: 'NotoSerifSC-SemiBold',
} as const;

export const TEXT_STYLES = {
  display: { fontFamily: FONTS.serif, fontSize: 30, lineHeight: 36 },
  title: { fontFamily: FONTS.serif, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: FONTS.sansBold, fontSize: 17, lineHeight: 24 },
  large: { fontFamily: FONTS.sans, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: FONTS.sans, fontSize: 15, lineHeight: 22 },
  bodyBold: { fontFamily: FONTS.sansBold, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: FONTS.sans, fontSize: 13, lineHeight: 18 },
  captionBold: { fontFamily: FONTS.sansBold, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: FONTS.sansBold, fontSize: 12, lineHeight: 16, letterSpacing: 0.6, textTransform: 'uppercase' },
  chinese: { fontFamily: FONTS.chinese, fontSize: 21, lineHeight: 32 },
  headword: { fontFamily: FONTS.chineseSerif, fontSize: 26, lineHeight: 36 },
} as const;
export type TextVariant = keyof typeof TEXT_STYLES;

/** A tinted background and the text color that keeps a contrast of 4.5 on it. */
export const TONES = {
  primary: { background: 'primarySoft', foreground: 'primary' },
  accent: { background: 'accentSoft', foreground: 'accent' },
  reward: { background: 'rewardSoft', foreground: 'rewardText' },
  success: { background: 'successSoft', foreground: 'success' },
  danger: { background: 'dangerSoft', foreground: 'danger' },
  neutral: { background: 'surfaceMuted', foreground: 'textMuted' },
} as const satisfies Record<string, { background: ColorName; foreground: ColorName }>;
export type Tone = keyof typeof TONES;

export const MOTION_DURATION_MS = 220;
export const MAX_FONT_SCALE = 2;
export const PAGE_MARGIN = 20;
export const MAX_CONTENT_WIDTH = 720;
