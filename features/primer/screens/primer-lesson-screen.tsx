export function PrimerLessonScreen(_props: { lessonId: string }) {
  return null;
}
