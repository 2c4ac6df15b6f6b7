import { UnitPathView } from '../components/unit-path-view';
import { useUnitPathScreen } from '../hooks/use-unit-path-screen';

export function UnitPathScreen() {
  return <UnitPathView {...useUnitPathScreen()} />;
}
