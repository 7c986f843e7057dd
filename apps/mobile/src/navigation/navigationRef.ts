import { createNavigationContainerRef } from "@react-navigation/native";

import type { Routes } from "./routes";

/** For code outside the screens. Check `isReady()` first: a background task has no navigator. */
export const navigationRef = createNavigationContainerRef<Routes>();
