import { cp, readdir, readFile, realpath, rm, writeFile } from "node:fs/promises";
import { basename, join } from "node:path";
import { gzipSync } from "node:zlib";

const WEB = "dist/web";
const APP_MODULES = "apps/mobile/node_modules";

await rm(WEB, { recursive: true, force: true });
await cp("apps/mobile/.expo/web", WEB, { recursive: true });

// Libraries that would otherwise load these files from a CDN.
const barcodeDetector = await realpath(join(APP_MODULES, "barcode-detector"));
for (const file of [
  join(APP_MODULES, "maplibre-gl/dist/maplibre-gl-worker.mjs"),
  join(barcodeDetector, "../zxing-wasm/dist/reader/zxing_reader.wasm"),
]) {
  await cp(file, join(WEB, "vendor", basename(file)));
}

for (const name of await readdir(WEB, { recursive: true })) {
  if (!/[^/]\.(m?js|css|wasm|ttf)$/.test(name)) continue;
  const file = join(WEB, name);
  await writeFile(`${file}.gz`, gzipSync(await readFile(file)));
}
