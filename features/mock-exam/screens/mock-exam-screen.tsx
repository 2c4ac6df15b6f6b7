export function MockExamScreen(_props: { level: number }) {
  return null;
}
