import type { LatLon } from "@packages/domain/geo/sphere";
import { createTerrain } from "@packages/domain/terrain/terrain";

import { keptUntilChange } from "@/db/keptUntilChange";
import { packFiles } from "@/platform/packFiles";
import { packRepository, STORED_PACKS } from "./packRepository";

export const openTerrain = keptUntilChange(STORED_PACKS, async () =>
  createTerrain(await packRepository.list(), packFiles.read),
);

/** Metres above sea level under each point; null where no pack knows. */
export async function groundHeights(points: readonly LatLon[]): Promise<(number | null)[]> {
  return (await openTerrain()).heightsAlong(points);
}
