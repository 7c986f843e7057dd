export function HazardOverlay() {
  return null;
}
