export function FinalGlideBanner() {
  return null;
}
