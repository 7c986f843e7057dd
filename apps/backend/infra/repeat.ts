import { setTimeout as sleep } from "node:timers/promises";

import type { Feature, Logger } from "../services";
import { faultOf } from "./databaseFault";

/** Background work that runs at start and again `pauseMs` after each run ends. */
export function repeat(
  what: string,
  pauseMs: number,
  logger: Logger,
  work: () => Promise<unknown>,
): Required<Pick<Feature, "start" | "stop">> {
  const stopped = new AbortController();
  let running: Promise<void> | undefined;

  async function loop() {
    while (!stopped.signal.aborted) {
      await work().catch((error: Error) => logger.error(`${what} failed: ${faultOf(error)}`));
      await sleep(pauseMs, undefined, { signal: stopped.signal }).catch(() => {});
    }
  }

  return {
    start: async () => {
      running = loop();
    },
    stop: async () => {
      stopped.abort();
      await running;
    },
  };
}
