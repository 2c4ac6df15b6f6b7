import { useIsInHistory } from '@/components/layout/use-is-in-history';

import { ReadinessView } from '../components/readiness-view';
import { useReadinessScreen } from '../hooks/use-readiness-screen';

export function ReadinessScreen() {
  return useIsInHistory() ? <OpenReadinessScreen /> : null;
}

function OpenReadinessScreen() {
  return <ReadinessView {...useReadinessScreen()} />;
}
