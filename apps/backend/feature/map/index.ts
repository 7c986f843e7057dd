import type { Feature, Services } from "../../services";

export async function createMapFeatures(_services: Services): Promise<Feature[]> {
  return [];
}
