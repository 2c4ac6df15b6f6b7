import { WritingHistoryView } from '../components/writing-history-view';
import { useWritingHistoryScreen } from '../hooks/use-writing-history-screen';

export function WritingHistoryScreen() {
  return <WritingHistoryView history={useWritingHistoryScreen()} />;
}
