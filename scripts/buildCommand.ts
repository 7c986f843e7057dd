import { execFileSync } from "node:child_process";
import { cp, mkdir, readdir, rm, writeFile } from "node:fs/promises";
import { basename } from "node:path";

import { type BuildOptions, build, type Plugin } from "esbuild";

import { writeIgc } from "../packages/domain/igc/writeIgc";
import { practiceFlight } from "../packages/domain/practice/practiceFlight";

await mkdir("dist", { recursive: true });
for (const name of await readdir("dist")) {
  if (name !== "web") await rm(`dist/${name}`, { recursive: true });
}

const FOR_NODE = {
  outdir: "dist",
  bundle: true,
  platform: "node",
  target: "node20",
  alias: { rfc4648: "./apps/cli/nodeBase64.ts" },
} satisfies BuildOptions;
const AS_MODULES = {
  ...FOR_NODE,
  format: "esm",
  outExtension: { ".js": ".mjs" },
} satisfies BuildOptions;

/** Few files need the geoid's grid, which is larger than all the rest. */
const separateGeoid: Plugin = {
  name: "separate-geoid",
  setup(bundler) {
    bundler.onResolve({ filter: /^\.\/geoidGrid$/ }, () => ({
      path: "./geoidGrid.cjs",
      external: true,
    }));
  },
};

// Each *.worker.ts becomes dist/<name>.worker.mjs, for a worker thread to start.
const workers = (await readdir("apps/backend/infra")).filter((name) => name.endsWith(".worker.ts"));

await Promise.all([
  build({
    ...AS_MODULES,
    entryPoints: [{ in: "apps/cli/main.ts", out: "glider" }],
    banner: { js: "#!/usr/bin/env node" },
  }),
  build({
    ...FOR_NODE,
    entryPoints: [
      ...["flight", "task", "airspace"].map((name) => `apps/cli/entries/${name}.ts`),
      "packages/domain/geo/geoidGrid.ts",
    ],
    entryNames: "[name]",
    minifyWhitespace: true,
    outExtension: { ".js": ".cjs" },
    supported: { "dynamic-import": false },
    plugins: [separateGeoid],
  }),
  build({
    ...AS_MODULES,
    entryPoints: [
      { in: "apps/cli/entries/all.ts", out: "all" },
      ...workers.map((name) => ({ in: `apps/backend/infra/${name}`, out: basename(name, ".ts") })),
    ],
    splitting: true,
    // PGlite loads its WebAssembly from beside its own files.
    external: ["@electric-sql/pglite"],
    banner: {
      js: `import { createRequire as requireFrom } from "node:module";
const require = requireFrom(import.meta.url);`,
    },
  }),
  cp("infra/drizzle/migrations", "dist/migrations", { recursive: true }),
]);

// One run of each command leaves the code that it compiled, which later runs start from.
const fixes = practiceFlight({ startT: Date.UTC(2026, 6, 14, 10) });
const waypoint = { name: "A", lat: 46, lon: 8, altSmoothed: 0 };
const EXAMPLES = {
  flight: writeIgc(fixes, { pilot: "Pilot A", glider: null, kind: "flight", practice: false }),
  task: JSON.stringify({
    taskType: "CLASSIC",
    version: 1,
    turnpoints: [46, 46.1, 46.2].map((lat) => ({ radius: 400, waypoint: { ...waypoint, lat } })),
  }),
  airspace: "AC D\nAN A\nAL GND\nAH FL100\nV X=46:00:00 N 008:00:00 E\nDC 2\n",
};
for (const [command, example] of Object.entries(EXAMPLES)) {
  await writeFile("dist/example", example);
  execFileSync(process.execPath, [
    "--import=tsx",
    "scripts/saveCompiled.ts",
    command,
    "dist/example",
  ]);
}
await rm("dist/example");
