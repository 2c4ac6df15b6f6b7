import { DetailPage } from '@/components/layout/detail-page';
import { EmptyState } from '@/components/ui/empty-state';

import { UnitView } from '../components/unit-view';
import { useUnitScreen } from '../hooks/use-unit-screen';

export function UnitScreen() {
  const state = useUnitScreen();
  if (!state) {
    return (
      <DetailPage title="Unit">
        <EmptyState
          character="无"
          title="This unit has moved"
          message="Go back to your path to see the current units."
        />
      </DetailPage>
    );
  }
  return <UnitView key={state.step.unit.id} {...state} />;
}
