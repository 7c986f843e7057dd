// Takes the arguments of a file command, runs it, and keeps the code that V8 compiled for it.
import { writeFileSync } from "node:fs";

import { cacheOf, runBundle } from "../apps/cli/runBundle";

const bundle = new URL(`../dist/${process.argv[2]}.cjs`, import.meta.url);
const script = runBundle(bundle);
process.once("exit", () => writeFileSync(cacheOf(bundle), script.createCachedData()));
