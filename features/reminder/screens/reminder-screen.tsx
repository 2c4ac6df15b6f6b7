import { ReminderView } from '../components/reminder-view';
import { useReminderScreen } from '../hooks/use-reminder-screen';

export function ReminderScreen() {
  return <ReminderView {...useReminderScreen()} />;
}
