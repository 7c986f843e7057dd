export function CompetitionList() {
  return null;
}
