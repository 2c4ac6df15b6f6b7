import { Platform } from 'react-native';
import { Circle as AnimatedArc, type CirclePropTypes } from 'react-native-progress';
import Svg, { Circle } from 'react-native-svg';

function StaticArc({ progress = 0, size = 0, thickness = 0, color, fill, strokeCap }: CirclePropTypes) {
  const center = size / 2;
  const radius = center - thickness / 2;
  const circumference = 2 * Math.PI * radius;
  return (
    // A browser paints an unpositioned SVG below its absolutely positioned siblings.
    <Svg width={size} height={size} style={{ position: 'relative' }}>
      <Circle
        cx={center}
        cy={center}
        r={radius}
        fill={fill}
        stroke={color}
        strokeWidth={thickness}
        strokeLinecap={strokeCap}
        strokeDasharray={[progress * circumference, circumference]}
        transform={`rotate(-90 ${center} ${center})`}
      />
    </Svg>
  );
}

/** react-native-progress always wraps its `Svg` in `Animated`, whose `collapsable` prop React DOM logs as an error. */
export const ProgressArc = Platform.OS === 'web' ? StaticArc : AnimatedArc;
