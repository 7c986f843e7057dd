import type { LatLon } from "@packages/domain/geo/sphere";
import type { HazardEnvironment } from "@packages/domain/hazards/hazards";

import { openHazards } from "./hazardFileRepository";
import { openTerrain } from "./terrainRepository";

/** What the tracker needs to warn, with the ground under `points` in memory. */
export async function loadHazardEnvironment(points: readonly LatLon[]): Promise<HazardEnvironment> {
  const [{ airspace, obstacles }, terrain] = await Promise.all([openHazards(), openTerrain()]);
  await terrain.load(points);
  return {
    airspace,
    obstacles,
    groundAltM: (lat, lon) => terrain.heightAt({ lat, lon }),
    isGroundDue: terrain.isDue,
  };
}
