export function AirspaceList() {
  return null;
}
