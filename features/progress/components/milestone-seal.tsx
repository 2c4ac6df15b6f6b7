import { View } from 'react-native';

import { Glyph } from '@/components/ui/emblem';
import { Seal } from '@/components/ui/seal';
import type { MilestoneStatus } from '@/domain/progress/list-milestones';

const SEAL_SIZE = 44;

/** The red seal of an earned milestone, or the outline that waits for it. */
export function MilestoneSeal({ milestone: { emblem, achievedAt } }: { milestone: MilestoneStatus }) {
  if (achievedAt !== undefined) {
    return <Seal character={emblem} size={SEAL_SIZE} rotation={-3} />;
  }
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-[10px] border border-dashed border-text-muted opacity-70"
      style={{ width: SEAL_SIZE, height: SEAL_SIZE }}
    >
      <Glyph character={emblem} size={24} color="textMuted" />
    </View>
  );
}
