export function AfterFlight() {
  return null;
}
