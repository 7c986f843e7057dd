import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

const folders = (process.env.PATH ?? "").split(delimiter);
// The shell is the same engine without the browser's own interface, and a third quicker.
const onPath = ["chromium-headless-shell", "chromium"]
  .flatMap((name) => folders.map((folder) => join(folder, name)))
  .find(existsSync);

/** Launch options. With no Chromium named or on the PATH, Playwright uses its own. */
export const CHROMIUM = {
  executablePath: process.env.CHROMIUM ?? onPath,
  args: [
    "--use-angle=swiftshader",
    "--enable-unsafe-swiftshader",
    "--disable-gpu-compositing",
    "--disable-quic",
  ],
};
