import { useNavigation } from '@react-navigation/native';

import { DetailPage } from '@/components/layout/detail-page';
import { EmptyState } from '@/components/ui/empty-state';

import { UnitView } from '../components/unit-view';
import { useUnitScreen } from '../hooks/use-unit-screen';

export function UnitScreen() {
  const navigation = useNavigation();
  const state = useUnitScreen();
  if (!state) {
    return (
      <DetailPage title="Unit">
        <EmptyState
          character="无"
          title="This unit has moved"
          message="A content update changed your path. The words that you learned are kept."
          action={{ label: 'Go back', onPress: () => navigation.goBack() }}
        />
      </DetailPage>
    );
  }
  return <UnitView key={state.step.unit.id} {...state} />;
}
