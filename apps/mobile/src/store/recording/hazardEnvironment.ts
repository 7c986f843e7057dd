import type { HazardEnvironment } from "@packages/domain/hazards/hazards";

let environment: HazardEnvironment | undefined;

/** The airspace, obstacles and terrain that the recorder's tracker warns of. Too large for the store. */
export function setHazardEnvironment(loaded: HazardEnvironment): void {
  environment = loaded;
}

export function hazardEnvironment(): HazardEnvironment | undefined {
  return environment;
}
