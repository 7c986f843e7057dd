export type SystemPort = {
  /** Null in a browser, which lets no page open its settings. */
  openAppSettings: (() => Promise<void>) | null;
  openLocationSettings: (() => Promise<void>) | null;
  /** Whether Android may stop the app to save battery. */
  isBatteryRestricted: () => Promise<boolean>;
  openBatterySettings: (() => Promise<void>) | null;
  keepScreenOn: (on: boolean) => Promise<void>;
};
