export function StudyPlanScreen() {
  return null;
}
