// An `import` of node:fs would also load its promises, streams and watchers.
const { existsSync, readFileSync } = process.getBuiltinModule("node:fs");
const { createRequire } = process.getBuiltinModule("node:module");
const { Script } = process.getBuiltinModule("node:vm");

/** Compiled code fits only the kind of Node that made it. */
export function cacheOf(bundle: URL): URL {
  return new URL(`${bundle.href}.${process.version}-${process.platform}-${process.arch}.cache`);
}

/** Runs a CommonJS bundle, from the compiled code that the build left beside it if there is some. */
export function runBundle(bundle: URL): InstanceType<typeof Script> {
  const cache = cacheOf(bundle);
  const script = new Script(`(function (require) {${readFileSync(bundle, "utf8")}\n})`, {
    filename: bundle.href,
    cachedData: existsSync(cache) ? readFileSync(cache) : undefined,
  });
  script.runInThisContext()(createRequire(bundle));
  return script;
}
