import { ReadinessView } from '../components/readiness-view';
import { useReadinessScreen } from '../hooks/use-readiness-screen';

export function ReadinessScreen() {
  return <ReadinessView {...useReadinessScreen()} />;
}
