import type { Fix } from "@packages/domain/track/fix";

import type { Permission } from "./permission";

/** A position as an adapter gives it: the platform's stand-ins for missing values are null. */
export type LocationReading = Omit<Fix, "kind" | "gnssAlt" | "baroAlt"> & {
  /** Above the adapter's `altitudeReference`. */
  readonly altitudeM: number | null;
};

/** `approximate` is a permission without precision; `off` is the system's location switch. */
export type LocationAccess = Permission | "approximate" | "off";

export type LocationListener = {
  /** Readings may come late and many at once. A background task waits for the promise. */
  onReadings: (readings: LocationReading[]) => Promise<void>;
  onFault: () => void;
};

export type LocationPort = {
  altitudeReference: "ellipsoid" | "geoid";
  access: () => Promise<LocationAccess>;
  requestAccess: () => Promise<void>;
  /** Set once as the program loads, since the system may start it just to deliver readings. */
  listen: (listener: LocationListener) => void;
  /** Goes on with the screen off. Calling it again is harmless. */
  start: () => Promise<void>;
  stop: () => Promise<void>;
  /** One rough position for sorting a list or centring a map. Never asks for permission. */
  roughPosition: () => Promise<{ lat: number; lon: number } | null>;
};
