const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/src/**/*.native.test.{ts,tsx}"],
  setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/src/testing/nativeMocks.js"],
  resolver: "<rootDir>/src/testing/jestResolver.js",
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/src/$1",
    "^lucide-react-native/icons/": "<rootDir>/src/testing/emptyComponent.js",
    "\\.css$": "<rootDir>/src/testing/emptyComponent.js",
  },
  transformIgnorePatterns: [
    "/node_modules/(?!(\\.pnpm|(jest-)?react-native|@react-native|expo|@expo|@react-navigation|@maplibre|nativewind|immer|@reduxjs|react-redux|react-error-boundary|standard-navigation|flatbush|flatqueue|suncalc))",
    "/node_modules/react-native-reanimated/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
});

module.exports = { projects: [project("ios"), project("android")], testTimeout: 60_000 };
