export function UnitPathScreen() {
  return null;
}
