export function GrammarScreen() {
  return null;
}
