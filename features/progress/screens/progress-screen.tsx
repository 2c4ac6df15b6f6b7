import { ProgressView } from '../components/progress-view';
import { useProgressScreen } from '../hooks/use-progress-screen';

export function ProgressScreen() {
  return <ProgressView {...useProgressScreen()} />;
}
