export function TaskOverlay() {
  return null;
}
