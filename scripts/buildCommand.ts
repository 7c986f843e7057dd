import { cp, mkdir, readdir, rm } from "node:fs/promises";
import { basename } from "node:path";

import { build } from "esbuild";

await mkdir("dist", { recursive: true });
for (const name of await readdir("dist")) {
  if (name !== "web") await rm(`dist/${name}`, { recursive: true });
}

// Each *.worker.ts becomes dist/<name>.worker.mjs, for a worker thread to start.
const workers = (await readdir("apps/backend/infra")).filter((name) => name.endsWith(".worker.ts"));

await build({
  entryPoints: [
    { in: "apps/cli/main.ts", out: "glider" },
    ...workers.map((name) => ({ in: `apps/backend/infra/${name}`, out: basename(name, ".ts") })),
  ],
  outdir: "dist",
  outExtension: { ".js": ".mjs" },
  bundle: true,
  splitting: true,
  format: "esm",
  platform: "node",
  target: "node20",
  // PGlite loads its WebAssembly from beside its own files.
  external: ["@electric-sql/pglite"],
  banner: {
    js: `#!/usr/bin/env node
import { createRequire as requireFrom } from "node:module";
const require = requireFrom(import.meta.url);`,
  },
});
await cp("infra/drizzle/migrations", "dist/migrations", { recursive: true });
