export function WritingHistoryScreen() {
  return null;
}
