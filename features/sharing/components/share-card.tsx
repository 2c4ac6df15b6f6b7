import type { Ref } from 'react';
import { View } from 'react-native';
import Svg, { G, Line, Path, Rect, Text as SvgText } from 'react-native-svg';

import { FONTS, PALETTES } from '@/constants/theme';
import { formatLevel } from '@/domain/content/level';
import { fitText } from '@/domain/sharing/fit-text';
import type { ShareProfile } from '@/domain/sharing/share-profile';
import { formatCount, formatNumber } from '@/domain/text/format';

const SIZE = 360;
const MARGIN = 28;
const TEXT_WIDTH = SIZE - 2 * MARGIN;
const NAME_BOX = { width: TEXT_WIDTH, maxFontSize: 28, minSingleLineFontSize: 20 };
const LINK_BOX = { width: TEXT_WIDTH, maxFontSize: 12, minSingleLineFontSize: 10.5 };
const FAR_HILLS_PATH = 'M0 262c34-4 48-44 80-44s44 34 76 34 70-104 108-104 56 66 96 72V360H0Z';
const NEAR_HILLS_PATH = 'M0 296c44 0 60-26 100-26s62 22 104 22 62-44 96-44 40 16 60 20V360H0Z';
const CHINESE_PATTERN = /[\u2e80-\u9fff]/;
/** The image is the same in both themes. */
const COLORS = PALETTES.light;

type ShareCardProps = { cardRef: Ref<Svg>; profile: ShareProfile; /** Printed at the bottom. */ link?: string };

export function ShareCard({ cardRef, profile: { displayName, level, streak, xp }, link }: ShareCardProps) {
  const levelText = formatLevel(level);
  const xpText = `${formatNumber(xp)} XP`;
  const footerText = link?.replace(/^https?:\/\//, '') ?? 'Chinese exam practice, a few minutes a day';
  return (
    <View
      accessible
      role="img"
      aria-label={`Card: ${displayName}, ${levelText}, streak of ${formatCount(streak, 'day')}, ${xpText}, ${footerText}`}
      className="aspect-square w-full max-w-[400px] self-center overflow-hidden rounded-hero"
    >
      <Svg ref={cardRef} width="100%" height="100%" viewBox={`0 0 ${SIZE} ${SIZE}`}>
        <Rect width={SIZE} height={SIZE} fill={COLORS.hero} />
        <Path d={FAR_HILLS_PATH} fill={COLORS.hill} opacity={0.45} />
        <Path d={NEAR_HILLS_PATH} fill={COLORS.hill} opacity={0.35} />
        <G transform="rotate(-5 48 46)">
          <Rect x={28} y={26} width={40} height={40} rx={8} fill={COLORS.seal} />
          <Rect x={31} y={29} width={34} height={34} rx={6} fill="none" stroke={COLORS.onSeal} />
          <SvgText
            x={48}
            y={54.5}
            textAnchor="middle"
            fontFamily={FONTS.chineseSerif}
            fontSize={23}
            fill={COLORS.onSeal}
          >
            登
          </SvgText>
        </G>
        <SvgText x={80} y={53} fontFamily={FONTS.serif} fontSize={21} fill={COLORS.onHero}>
          Dengke
        </SvgText>
        <FittedText
          {...fitText(displayName, NAME_BOX)}
          centerY={116}
          fontFamily={CHINESE_PATTERN.test(displayName) ? FONTS.chineseSerif : FONTS.serif}
          fill={COLORS.onHero}
        />
        <SvgText x={MARGIN} y={210} fontFamily={FONTS.serif} fontSize={76} fill={COLORS.reward}>
          {formatNumber(streak)}
        </SvgText>
        <SvgText x={MARGIN} y={236} fontFamily={FONTS.sansBold} fontSize={15} fill={COLORS.onHeroMuted}>
          day streak
        </SvgText>
        <Line x1={MARGIN} x2={SIZE - MARGIN} y1={256} y2={256} stroke={COLORS.onHeroMuted} opacity={0.3} />
        <G fontFamily={FONTS.serif} fontSize={24} fill={COLORS.onHero}>
          <SvgText x={MARGIN} y={291}>
            {levelText}
          </SvgText>
          <SvgText x={SIZE - MARGIN} y={291} textAnchor="end">
            {xpText}
          </SvgText>
        </G>
        <FittedText {...fitText(footerText, LINK_BOX)} centerY={330} fontFamily={FONTS.sans} fill={COLORS.onHero} />
      </Svg>
    </View>
  );
}

type FittedTextProps = { lines: string[]; fontSize: number; centerY: number; fontFamily: string; fill: string };

/** `centerY` is the baseline of a single line; two lines lie either side of it. */
function FittedText({ lines, centerY, ...textProps }: FittedTextProps) {
  const lineHeight = textProps.fontSize * 1.25;
  return lines.map((line, index) => (
    <SvgText key={index} x={MARGIN} y={centerY + (index - (lines.length - 1) / 2) * lineHeight} {...textProps}>
      {line}
    </SvgText>
  ));
}
