import type { SpeakerPort } from "@packages/platform/speaker";

import type { createToneGraph } from "./toneGraph";

let graph: Promise<ReturnType<typeof createToneGraph>> | undefined;

/** A speaker that fails leaves the flight silent, and is tried again with the next tone. */
function ignoreFault(): void {}

export const speaker: SpeakerPort = {
  async play(tone) {
    if (tone) graph ??= import("./toneGraph").then((module) => module.createToneGraph());
    await graph?.then(
      (ready) => ready.play(tone).catch(ignoreFault),
      () => {
        graph = undefined;
      },
    );
  },

  async rest() {
    await graph?.then((ready) => ready.rest()).catch(ignoreFault);
  },
};
