export function PlacementScreen() {
  return null;
}
