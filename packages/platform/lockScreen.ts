/** Ready to show: translated, and in the pilot's units. */
export type LockScreenView = { title: string; figures: { label: string; value: string }[] };

export type LockScreenPort = {
  /** Starts the view or updates it. iOS can start one only while the app is in front. */
  show: (view: LockScreenView) => Promise<void>;
  /** Also removes one that a killed app left. */
  hide: () => Promise<void>;
};
