export function WritingDetailScreen() {
  return null;
}
