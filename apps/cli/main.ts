import { runBundle } from "./runBundle";

/** Scripts call the file commands again and again, so each has a small bundle of its own. */
const BUNDLES = new Map([
  ["flight", "flight.cjs"],
  ["export", "flight.cjs"],
  ["task", "task.cjs"],
  ["airspace", "airspace.cjs"],
]);

const bundle = BUNDLES.get(process.argv[2] ?? "");
if (bundle) runBundle(new URL(bundle, import.meta.url));
else await import(new URL("all.mjs", import.meta.url).href);
