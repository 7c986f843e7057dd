import { PermissionsAndroid, Platform } from "react-native";
import { BleManager, State } from "react-native-ble-plx";

/** Before Android 12 a scan needs only the location permission. */
const FIRST_ANDROID_THAT_ASKS = 31;

async function askAndroid(): Promise<boolean> {
  if (Number(Platform.Version) < FIRST_ANDROID_THAT_ASKS) return true;
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT } = PermissionsAndroid.PERMISSIONS;
  const answers = await PermissionsAndroid.requestMultiple([BLUETOOTH_SCAN, BLUETOOTH_CONNECT]);
  return Object.values(answers).every((answer) => answer === PermissionsAndroid.RESULTS.GRANTED);
}

/** iOS asks when the manager is first made, and reports a state once the pilot has answered. */
function askIos(): Promise<boolean> {
  return new Promise((resolve) => {
    const subscription = new BleManager().onStateChange((state) => {
      if (state === State.Unknown || state === State.Resetting) return;
      subscription.remove();
      resolve(state !== State.Unauthorized);
    }, true);
  });
}

export const requestBluetoothPermission: (() => Promise<boolean>) | null =
  Platform.OS === "android" ? askAndroid : askIos;
