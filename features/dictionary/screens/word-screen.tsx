export function WordScreen() {
  return null;
}
