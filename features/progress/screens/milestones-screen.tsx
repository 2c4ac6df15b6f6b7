export function MilestonesScreen() {
  return null;
}
