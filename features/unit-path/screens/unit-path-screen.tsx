import { useIsInHistory } from '@/components/layout/use-is-in-history';

import { UnitPathView } from '../components/unit-path-view';
import { useUnitPathScreen } from '../hooks/use-unit-path-screen';

export function UnitPathScreen() {
  return useIsInHistory() ? <OpenUnitPathScreen /> : null;
}

function OpenUnitPathScreen() {
  return <UnitPathView {...useUnitPathScreen()} />;
}
