export function PrimerScreen() {
  return null;
}
