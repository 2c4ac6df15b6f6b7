import { View } from 'react-native';

import { Glyph } from '@/components/ui/emblem';
import { Icon } from '@/components/ui/icon';
import { Seal } from '@/components/ui/seal';
import type { PathStep } from '@/domain/unit-path/build-path';

const MARKER_SIZE = 52;

const MARKER_STYLES = {
  done: { className: 'bg-primary', color: 'onPrimary' },
  current: { className: 'bg-reward', color: 'onReward' },
  available: { className: 'bg-primary-soft', color: 'primary' },
  locked: { className: 'bg-surface-muted', color: 'textMuted' },
} as const;

/** A unit's character on a disc, a checkpoint's flag, or the seal of a passed checkpoint. */
export function StepMarker({ step: { unit, status }, isCurrent }: { step: PathStep; isCurrent?: boolean }) {
  if (unit.isCheckpoint && status === 'done') {
    return <Seal character={unit.emblem} size={MARKER_SIZE} />;
  }
  const { className, color } = MARKER_STYLES[isCurrent ? 'current' : status];
  return (
    <View
      aria-hidden
      className={`items-center justify-center ${unit.isCheckpoint ? 'rounded-control' : 'rounded-full'} ${className}`}
      style={{ width: MARKER_SIZE, height: MARKER_SIZE }}
    >
      {unit.isCheckpoint ? (
        <Icon name="flag" size={22} color={color} />
      ) : (
        <Glyph character={unit.emblem} size={25} color={color} />
      )}
    </View>
  );
}
