import type { Feature, Services } from "../../services";

export async function createCompetitionFeatures(_services: Services): Promise<Feature[]> {
  return [];
}
