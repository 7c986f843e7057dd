export function WindOverlay() {
  return null;
}
