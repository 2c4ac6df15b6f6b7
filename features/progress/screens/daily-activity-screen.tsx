export function DailyActivityScreen() {
  return null;
}
