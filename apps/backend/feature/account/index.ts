import type { Feature, Services } from "../../services";

export async function createAccountFeatures(_services: Services): Promise<Feature[]> {
  return [];
}
