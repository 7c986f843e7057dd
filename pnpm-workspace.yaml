packages:
  - "apps/*"
  - "packages/*"
  - "infra/drizzle"
  - "e2e"
  - "bench"
onlyBuiltDependencies:
  - esbuild
overrides:
  "drizzle-orm>expo-sqlite": "-"
