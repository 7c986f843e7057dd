import type { LatLon } from "@packages/domain/geo/sphere";
import * as Location from "expo-location";

/** One fresh satellite position, for when no recording is under way. Asks for permission. */
export async function exactPosition(): Promise<LatLon> {
  await Location.requestForegroundPermissionsAsync();
  const accuracy = Location.Accuracy.Highest;
  const { coords } = await Location.getCurrentPositionAsync({ accuracy });
  return { lat: coords.latitude, lon: coords.longitude };
}
