export function PracticeSectionScreen() {
  return null;
}
