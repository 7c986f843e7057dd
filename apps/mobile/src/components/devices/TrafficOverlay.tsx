export function TrafficOverlay() {
  return null;
}
