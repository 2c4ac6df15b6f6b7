export function MockHistoryScreen() {
  return null;
}
