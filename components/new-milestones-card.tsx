import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Seal } from '@/components/ui/seal';
import type { CelebratedMilestone } from '@/domain/progress/milestone';

export function NewMilestonesCard({ milestones }: { milestones: CelebratedMilestone[] }) {
  if (milestones.length === 0) {
    return null;
  }
  return (
    <ListCard label={milestones.length === 1 ? 'New milestone' : 'New milestones'}>
      {milestones.map(({ id, emblem, title }) => (
        <ListRow key={id} title={title} leading={<Seal character={emblem} size={40} />} />
      ))}
    </ListCard>
  );
}
