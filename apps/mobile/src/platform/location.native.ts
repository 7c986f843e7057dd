import { i18n } from "@packages/i18n/i18n";
import type { LocationListener, LocationPort, LocationReading } from "@packages/platform/location";
import * as Location from "expo-location";
import { defineTask } from "expo-task-manager";
import { Platform } from "react-native";

import { permissionOf } from "./expoPermission";
import { isAppVisible } from "./visibility";

const TASK = "flight-location";
const ROUGH_POSITION_MAX_AGE_MS = 30 * 60_000;

const aboveZero = (value: number | null) => (value !== null && value > 0 ? value : null);
const atLeastZero = (value: number | null) => (value !== null && value >= 0 ? value : null);

/** Android gives 0 for whatever it lacks, and before version 8 no vertical accuracy at all. */
function fromAndroid({ coords, timestamp }: Location.LocationObject): LocationReading[] {
  const { altitude, altitudeAccuracy } = coords;
  const hasAltitude = altitudeAccuracy === null ? altitude !== 0 : altitudeAccuracy > 0;
  return [
    {
      t: timestamp,
      lat: coords.latitude,
      lon: coords.longitude,
      altitudeM: hasAltitude ? altitude : null,
      speed: aboveZero(coords.speed),
      heading: aboveZero(coords.heading),
      accuracyM: aboveZero(coords.accuracy),
      altAccuracyM: aboveZero(altitudeAccuracy),
    },
  ];
}

/** iOS marks what it lacks with a negative value; a negative accuracy voids the position itself. */
function fromIos({ coords, timestamp }: Location.LocationObject): LocationReading[] {
  if (coords.accuracy !== null && coords.accuracy < 0) return [];
  const altAccuracyM = aboveZero(coords.altitudeAccuracy);
  return [
    {
      t: timestamp,
      lat: coords.latitude,
      lon: coords.longitude,
      altitudeM: altAccuracyM === null ? null : coords.altitude,
      speed: atLeastZero(coords.speed),
      heading: atLeastZero(coords.heading),
      accuracyM: coords.accuracy,
      altAccuracyM,
    },
  ];
}

function listen({ onReadings, onFault }: LocationListener): void {
  defineTask<{ locations: Location.LocationObject[] }>(TASK, async ({ data, error }) => {
    if (error) return onFault();
    await onReadings(data.locations.flatMap(Platform.OS === "ios" ? fromIos : fromAndroid));
  });
}

/**
 * The background task serves the foreground too. expo-location's watcher stops with the screen,
 * and on iOS gives sea-level heights where the task gives ellipsoid heights.
 */
export const location: LocationPort = {
  altitudeReference: "ellipsoid",
  listen,

  async access() {
    if (!(await Location.hasServicesEnabledAsync())) return "off";
    const response = await Location.getForegroundPermissionsAsync();
    const rough = response.android?.accuracy === "coarse" || response.ios?.accuracy === "reduced";
    return response.granted && rough ? "approximate" : permissionOf(response);
  },

  async requestAccess() {
    await Location.requestForegroundPermissionsAsync();
  },

  async start() {
    // Android refuses to start its service from the background, where the task runs already.
    if (!isAppVisible() && (await Location.hasStartedLocationUpdatesAsync(TASK))) return;
    await Location.startLocationUpdatesAsync(TASK, {
      accuracy: Location.Accuracy.BestForNavigation,
      timeInterval: 1000,
      distanceInterval: 0,
      // iOS would otherwise pause a pilot who waits on launch, and pull the track onto roads.
      pausesUpdatesAutomatically: false,
      activityType: Location.ActivityType.Airborne,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: i18n.t("fly:service.title"),
        notificationBody: i18n.t("fly:service.body"),
        killServiceOnDestroy: false,
      },
    });
  },

  async stop() {
    if (await Location.hasStartedLocationUpdatesAsync(TASK)) {
      await Location.stopLocationUpdatesAsync(TASK);
    }
  },

  async roughPosition() {
    if (!(await Location.getForegroundPermissionsAsync()).granted) return null;
    const position =
      (await Location.getLastKnownPositionAsync({ maxAge: ROUGH_POSITION_MAX_AGE_MS })) ??
      (await Location.getCurrentPositionAsync({ mayShowUserSettingsDialog: false }).catch(
        () => null,
      ));
    return position && { lat: position.coords.latitude, lon: position.coords.longitude };
  },
};
