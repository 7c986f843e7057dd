import type { ComponentType } from "react";

export type Screen = {
  page: ComponentType;
  /** Under /app on the web and after glider://app/ in a link. `:name` is a parameter. */
  path: string;
  /** Also opens where the device's database cannot, such as in a second tab. */
  needsNoStorage?: boolean;
  /** For a page whose own drags must not be taken for iOS's swipe to go back. */
  noSwipeBack?: boolean;
};

/** A feature's screens. Parameters are strings, since they also arrive from links. */
export type Screens<Routes> = Record<keyof Routes, Screen>;
