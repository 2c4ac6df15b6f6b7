export function KnownWordsScreen() {
  return null;
}
