import type { ComponentProps } from 'react';

import { ListRow } from '@/components/ui/list-row';
import { SegmentedControl } from '@/components/ui/segmented-control';

type ChoiceRowProps<Value> = ComponentProps<typeof SegmentedControl<Value>> & { hint?: string };

export function ChoiceRow<Value>({ hint, ...controlProps }: ChoiceRowProps<Value>) {
  return (
    <ListRow title={controlProps.label} subtitle={hint}>
      <SegmentedControl {...controlProps} />
    </ListRow>
  );
}
