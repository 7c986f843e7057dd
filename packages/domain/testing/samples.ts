import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";

const SAMPLES_DIR =
  process.env.SAMPLES_DIR ?? fileURLToPath(new URL("../../../../shared/samples", import.meta.url));

/** Real files are other people's data and live beside the checkout. Tests skip without them. */
export const hasSamples = existsSync(SAMPLES_DIR);

if (!hasSamples) {
  if (process.env.CI) throw new Error(`The sample files are missing from ${SAMPLES_DIR}`);
  console.warn(`Skipping the tests that need the sample files in ${SAMPLES_DIR}`);
}

export function samplePath(name: string): string {
  return join(SAMPLES_DIR, name);
}

export function readSample(name: string): Buffer {
  return readFileSync(samplePath(name));
}
