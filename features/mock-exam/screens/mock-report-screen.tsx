export function MockReportScreen() {
  return null;
}
