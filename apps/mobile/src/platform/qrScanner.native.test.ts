import { Camera } from "expo-camera";

import { qrScanner } from "./qrScanner";

test.each([
  [{ granted: true, canAskAgain: true }, "granted"],
  [{ granted: false, canAskAgain: false }, "denied"],
])("the scanner asks for the camera and reports %j", async (answer, permission) => {
  jest.spyOn(Camera, "requestCameraPermissionsAsync").mockResolvedValue(answer);
  expect(await qrScanner.open()).toBe(permission);
});
