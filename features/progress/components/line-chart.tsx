import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Polygon, Polyline, Text as SvgText } from 'react-native-svg';

import { usePalette } from '@/components/theme/theme';
import { FONTS } from '@/constants/theme';
import { formatPercent } from '@/domain/text/format';

const HEIGHT = 140;
const INITIAL_WIDTH = 316;
const MARGIN = { left: 34, right: 6, top: 8, bottom: 26 };
const LABEL_STYLE = { fontFamily: FONTS.sans, fontSize: 11 };

/** `share` runs from 0 to 1. Points are spaced by `position`, which must increase. */
type ChartPoint = { position: number; share: number; label: string };

type LineChartProps = { title: string; /** At least two. */ points: ChartPoint[]; targetShare?: number };

export function LineChart({ title, points, targetShare }: LineChartProps) {
  const palette = usePalette();
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const minShare = points.every(({ share }) => share >= 0.5) ? 0.5 : 0;
  const positions = points.map(({ position }) => position);
  const minPosition = Math.min(...positions);
  const positionSpan = Math.max(...positions) - minPosition;
  const right = width - MARGIN.right;
  const bottom = HEIGHT - MARGIN.bottom;
  const toY = (share: number) => bottom - ((bottom - MARGIN.top) * (share - minShare)) / (1 - minShare);
  const dots = points.map(({ position, share }) => ({
    x: MARGIN.left + ((right - MARGIN.left) * (position - minPosition)) / positionSpan,
    y: toY(share),
  }));
  const linePoints = dots.map(({ x, y }) => `${x},${y}`).join(' ');
  const getRuleProps = (share: number) => ({ x1: MARGIN.left, x2: right, y1: toY(share), y2: toY(share) });

  return (
    <View
      accessible
      role="img"
      aria-label={`${title}: ${points.map(({ label, share }) => `${label} ${formatPercent(share)}`).join(', ')}`}
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)}
    >
      <Svg width="100%" height={HEIGHT}>
        <Polygon
          points={`${MARGIN.left},${bottom} ${linePoints} ${right},${bottom}`}
          fill={palette.primarySoft}
          opacity={0.7}
        />
        {[minShare, (minShare + 1) / 2, 1].map((share) => (
          <G key={share}>
            <Line {...getRuleProps(share)} stroke={palette.border} />
            <SvgText {...LABEL_STYLE} x={0} y={toY(share) + 4} fill={palette.textMuted}>
              {share * 100}
            </SvgText>
          </G>
        ))}
        {targetShare !== undefined && (
          <Line {...getRuleProps(targetShare)} stroke={palette.accent} strokeWidth={1.5} strokeDasharray="5 4" />
        )}
        <Polyline points={linePoints} fill="none" stroke={palette.primary} strokeWidth={2.5} strokeLinejoin="round" />
        {dots.map(({ x, y }, index) => (
          <Circle key={index} cx={x} cy={y} r={index === dots.length - 1 ? 5 : 3} fill={palette.primary} />
        ))}
        <SvgText {...LABEL_STYLE} x={MARGIN.left} y={HEIGHT - 6} fill={palette.textMuted}>
          {points[0]?.label}
        </SvgText>
        <SvgText {...LABEL_STYLE} x={right} y={HEIGHT - 6} fill={palette.textMuted} textAnchor="end">
          {points.at(-1)?.label}
        </SvgText>
      </Svg>
    </View>
  );
}
