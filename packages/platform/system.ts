export type SystemPort = {
  /** Null in a browser, which lets no page open its settings. */
  openAppSettings: (() => Promise<void>) | null;
  openLocationSettings: (() => Promise<void>) | null;
  /** Whether Android may stop the app to save battery. */
  isBatteryRestricted: () => Promise<boolean>;
  openBatterySettings: (() => Promise<void>) | null;
  keepScreenOn: (on: boolean) => Promise<void>;
  /** Whether the app outlives an uncaught error, which on a phone would otherwise close it. */
  surviveErrors: (on: boolean) => void;
};
