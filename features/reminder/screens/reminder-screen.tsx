export function ReminderScreen() {
  return null;
}
