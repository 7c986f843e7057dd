import type { Feature, Services } from "../../services";

export async function createWindFeatures(_services: Services): Promise<Feature[]> {
  return [];
}
