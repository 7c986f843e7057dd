import type { SystemPort } from "@packages/platform/system";
import { isBatteryOptimizationEnabledAsync } from "expo-battery";
import { ActivityAction, startActivityAsync } from "expo-intent-launcher";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { Linking, Platform } from "react-native";

const KEEP_AWAKE_TAG = "recording";
const reportError = ErrorUtils.getGlobalHandler();

/** iOS lets an app open only its own page. */
async function openSettings(androidPage: ActivityAction): Promise<void> {
  await (Platform.OS === "android" ? startActivityAsync(androidPage) : Linking.openSettings());
}

export const system: SystemPort = {
  openAppSettings: () => Linking.openSettings(),
  openLocationSettings: () => openSettings(ActivityAction.LOCATION_SOURCE_SETTINGS),
  isBatteryRestricted: async () => Platform.OS === "android" && isBatteryOptimizationEnabledAsync(),
  openBatterySettings: () => openSettings(ActivityAction.IGNORE_BATTERY_OPTIMIZATION_SETTINGS),
  keepScreenOn: (on) => (on ? activateKeepAwakeAsync : deactivateKeepAwake)(KEEP_AWAKE_TAG),
  surviveErrors: (on) =>
    ErrorUtils.setGlobalHandler(on ? (error) => reportError(error, false) : reportError),
};
