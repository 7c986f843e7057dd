import type { StoreEnhancer } from "@reduxjs/toolkit";

import { isAppVisible, watchVisibility } from "@/platform/visibility";

/** With the screen off, state and sagas go on but no component hears of it, so nothing renders. */
export const quietWhileHidden: StoreEnhancer = (createStore) => (reducer, preloadedState) => {
  const store = createStore(reducer, preloadedState);
  return {
    ...store,
    subscribe(listener) {
      const notify = () => isAppVisible() && listener();
      const stops = [store.subscribe(notify), watchVisibility(notify)];
      return () => {
        for (const stop of stops) stop();
      };
    },
  };
};
