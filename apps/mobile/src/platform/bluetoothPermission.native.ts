import { PermissionsAndroid, Platform } from "react-native";
import { BleManager, State } from "react-native-ble-plx";

/** Before Android 12 a scan needs only the location permission. */
const FIRST_ANDROID_THAT_ASKS = 31;

function androidPermissions() {
  if (Platform.OS !== "android" || Platform.Version < FIRST_ANDROID_THAT_ASKS) return [];
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT } = PermissionsAndroid.PERMISSIONS;
  return [BLUETOOTH_SCAN, BLUETOOTH_CONNECT];
}

/** iOS asks when the manager is first made, and reports a state once the pilot has answered. */
export function settledState(): Promise<State> {
  return new Promise((resolve) => {
    const subscription = new BleManager().onStateChange((state) => {
      if (state === State.Unknown || state === State.Resetting) return;
      subscription.remove();
      resolve(state);
    }, true);
  });
}

export async function isBluetoothPermitted(): Promise<boolean> {
  const granted = await Promise.all(
    androidPermissions().map((name) => PermissionsAndroid.check(name)),
  );
  return granted.every(Boolean) && (await settledState()) !== State.Unauthorized;
}

export const requestBluetoothPermission: (() => Promise<boolean>) | null = async () => {
  const permissions = androidPermissions();
  if (permissions.length > 0) await PermissionsAndroid.requestMultiple(permissions);
  return isBluetoothPermitted();
};
