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
patchedDependencies:
  expo-sensors@57.0.3: patches/expo-sensors@57.0.3.patch
  expo-sqlite: patches/expo-sqlite.patch
