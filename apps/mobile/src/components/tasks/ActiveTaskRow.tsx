export function ActiveTaskRow() {
  return null;
}
