export function ToneDrillScreen() {
  return null;
}
