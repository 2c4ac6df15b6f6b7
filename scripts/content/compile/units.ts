import type { Level } from '@/domain/content/level';
import type { Unit } from '@/domain/content/unit';

type UnitContent = Pick<Unit, 'id' | 'title' | 'emblem' | 'wordIds' | 'grammarIds'>;

const MAX_UNITS_PER_CHECKPOINT = 4;

/** Numbers the units and spreads the checkpoints evenly, so that one follows every 3 or 4 units and ends the path. */
export function createPath(level: Level, units: UnitContent[]): Unit[] {
  const checkpointCount = Math.ceil(units.length / MAX_UNITS_PER_CHECKPOINT);
  const countCheckpoints = (unitCount: number) => Math.floor((unitCount * checkpointCount) / units.length);
  return units
    .flatMap((unit, index) => {
      const step = { ...unit, number: index + 1, isCheckpoint: false };
      const checkpointNumber = countCheckpoints(index + 1);
      return checkpointNumber > countCheckpoints(index) ? [step, createCheckpoint(level, checkpointNumber)] : [step];
    })
    .map((step, order) => ({ ...step, level, order }));
}

function createCheckpoint(level: Level, number: number): Omit<Unit, 'level' | 'order'> {
  return {
    id: `${level}-checkpoint-${number}`,
    title: `Checkpoint ${number}`,
    emblem: '过',
    wordIds: [],
    grammarIds: [],
    number,
    isCheckpoint: true,
  };
}
