import { PracticeView } from '../components/practice-view';
import { usePracticeScreen } from '../hooks/use-practice-screen';

export function PracticeScreen() {
  return <PracticeView {...usePracticeScreen()} />;
}
