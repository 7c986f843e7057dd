import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

const onPath = (process.env.PATH ?? "")
  .split(delimiter)
  .map((folder) => join(folder, "chromium"))
  .find(existsSync);

/** Launch options. With no Chromium named or on the PATH, Playwright uses its own. */
export const CHROMIUM = {
  executablePath: process.env.CHROMIUM ?? onPath,
  args: ["--use-angle=swiftshader", "--enable-unsafe-swiftshader", "--disable-quic"],
};
