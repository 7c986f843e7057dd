import { isAppVisible, watchVisibility } from "./visibility";

/** Lets the screen draw between slices of long work. Hidden, there is no screen and no timer. */
export function pauseForScreen(): Promise<void> {
  if (!isAppVisible()) return Promise.resolve();
  return new Promise((resolve) => {
    const stopWatching = watchVisibility(resume);
    function resume() {
      stopWatching();
      resolve();
    }
    setTimeout(resume);
  });
}
