// Stand-ins for the native modules that jest-expo lacks. A test can replace any of them.

// MapLibre keeps its real components; only its TurboModules are replaced.
jest.mock("react-native/Libraries/TurboModule/TurboModuleRegistry", () => {
  const registry = jest.requireActual("react-native/Libraries/TurboModule/TurboModuleRegistry");
  const anyMethod = {
    get: (methods, name) => {
      methods[name] ??= jest.fn(() => ({ remove() {} }));
      return methods[name];
    },
  };
  return {
    ...registry,
    getEnforcing: (name) =>
      name.startsWith("MLRN") ? new Proxy({}, anyMethod) : registry.getEnforcing(name),
  };
});
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-audio-api", () => require("react-native-audio-api/mock"));
jest.mock("expo-sqlite", () => ({
  openDatabaseAsync: () => require("./testDatabase").openTestConnection(),
}));
jest.mock("expo-crypto", () => ({ randomUUID: () => require("node:crypto").randomUUID() }));
jest.mock("expo-audio", () => ({
  createAudioPlayer: jest.fn(() => ({ play: jest.fn(), pause: jest.fn(), seekTo: jest.fn() })),
  setAudioModeAsync: jest.fn(),
}));
jest.mock("expo-sensors", () => ({
  Barometer: require("expo-sensors/build/Barometer").default,
  Pedometer: { requestPermissionsAsync: jest.fn(async () => ({ granted: true })) },
}));
jest.mock("expo-notifications", () => ({
  AndroidImportance: { LOW: 4, HIGH: 6 },
  getPermissionsAsync: jest.fn(async () => ({ granted: true, canAskAgain: true })),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock("expo-intent-launcher", () => ({ ActivityAction: {}, startActivityAsync: jest.fn() }));
jest.mock("react-native-ble-plx", () => {
  const manager = {};
  return {
    State: jest.requireActual("react-native-ble-plx/src/TypeDefinition").State,
    BleManager: jest.fn(() => manager),
  };
});
jest.mock("expo-widgets", () => ({
  createLiveActivity: () => ({ start: jest.fn(), getInstances: () => [] }),
}));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-location", () => ({
  ...jest.requireActual("expo-location"),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(async () => true),
  hasServicesEnabledAsync: jest.fn(async () => true),
  getForegroundPermissionsAsync: jest.fn(),
  watchHeadingAsync: jest.fn(async () => ({ remove() {} })),
}));
