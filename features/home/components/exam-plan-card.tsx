export function ExamPlanCard() {
  return null;
}
