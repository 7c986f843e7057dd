import type { LocationListener, LocationPort, LocationReading } from "@packages/platform/location";

const ROUGH_POSITION: PositionOptions = { maximumAge: 30 * 60_000, timeout: 10_000 };

let listener: LocationListener | undefined;
let watchId: number | undefined;

const finite = (value: number | null) => (Number.isFinite(value) ? value : null);

function readingOf({ coords, timestamp }: GeolocationPosition): LocationReading {
  return {
    t: timestamp,
    lat: coords.latitude,
    lon: coords.longitude,
    altitudeM: finite(coords.altitude),
    speed: finite(coords.speed),
    heading: finite(coords.heading),
    accuracyM: coords.accuracy || null,
    altAccuracyM: coords.altitudeAccuracy || null,
  };
}

function currentPosition(): Promise<GeolocationPosition | null> {
  return new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(resolve, () => resolve(null), ROUGH_POSITION),
  );
}

function stopWatching(): void {
  if (watchId !== undefined) navigator.geolocation.clearWatch(watchId);
  watchId = undefined;
}

export const location: LocationPort = {
  // The standard says ellipsoid, but on Apple's systems browsers pass on Core Location's sea level.
  altitudeReference: /Macintosh|iPhone|iPad/.test(navigator.userAgent) ? "geoid" : "ellipsoid",

  listen(given) {
    listener = given;
  },

  async access() {
    const { state } = await navigator.permissions.query({ name: "geolocation" });
    return state === "prompt" ? "unasked" : state;
  },

  async requestAccess() {
    await currentPosition();
  },

  async start() {
    watchId ??= navigator.geolocation.watchPosition(
      (position) => void listener?.onReadings([readingOf(position)]),
      (error) => {
        // The other errors are gaps in reception, after which the watch goes on.
        if (error.code !== error.PERMISSION_DENIED) return;
        stopWatching();
        listener?.onFault();
      },
      { enableHighAccuracy: true },
    );
  },

  stop: async () => stopWatching(),

  async roughPosition() {
    const position = (await location.access()) === "granted" ? await currentPosition() : null;
    return position && { lat: position.coords.latitude, lon: position.coords.longitude };
  },
};
