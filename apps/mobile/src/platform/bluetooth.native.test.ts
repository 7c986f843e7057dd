import { PROFILES } from "@packages/domain/device/profiles";
import { PermissionsAndroid, Platform } from "react-native";
import { BleManager } from "react-native-ble-plx";

import { bluetooth } from "./bluetooth";

const [SERIAL] = PROFILES;
const manager = new BleManager();
const base64 = (text) => Buffer.from(text, "latin1").toString("base64");

function reportState(state) {
  manager.onStateChange = (listener) => {
    setImmediate(() => ["Unknown", state].forEach(listener));
    return { remove() {} };
  };
}

beforeEach(() => {
  reportState("PoweredOn");
  PermissionsAndroid.check = async () => true;
});

test("the state waits for the system's answer, and a refusal is denied", async () => {
  expect(await bluetooth.state()).toBe("on");
  reportState("PoweredOff");
  expect(await bluetooth.state()).toBe("off");

  if (Platform.OS === "ios") reportState("Unauthorized");
  else {
    jest.spyOn(Platform, "Version", "get").mockReturnValueOnce(34);
    PermissionsAndroid.check = async () => false;
  }
  expect(await bluetooth.state()).toBe("denied");
});

test("a scan gives names and maker's data", () => {
  manager.startDeviceScan = async (_services, _options, listener) =>
    listener(null, {
      id: "AA",
      localName: "XC-Tracer",
      serviceUUIDs: null,
      manufacturerData: base64("\xf2\x08"),
    });
  const onFound = jest.fn();
  bluetooth.scan(onFound);
  expect(onFound).toHaveBeenCalledWith({
    id: "AA",
    name: "XC-Tracer",
    services: [],
    makerData: Uint8Array.of(0xf2, 8),
  });
});

test("a patient link carries bytes both ways as base64, and tells when it closes", async () => {
  const device = {
    onDisconnected: jest.fn(() => ({ remove() {} })),
    discoverAllServicesAndCharacteristics: jest.fn(),
    requestMTU: async () => ({ mtu: 100 }),
    services: async () => [
      {
        characteristics: async () => [{ serviceUUID: SERIAL.service, uuid: SERIAL.characteristic }],
      },
    ],
    monitorCharacteristicForService: (_service, _characteristic, listener) =>
      listener(null, { value: base64("PRS") }),
    writeCharacteristicWithResponseForService: jest.fn(),
  };
  manager.connectToDevice = jest.fn(async () => device);

  const link = await bluetooth.connect("AA", { patient: true });
  expect(manager.connectToDevice).toHaveBeenCalledWith("AA", { autoConnect: true });
  expect(PROFILES.filter(link.has)).toEqual([SERIAL]);
  expect(link.maxWriteBytes).toBe(97);

  const onBytes = jest.fn();
  link.subscribe(SERIAL, onBytes);
  expect([...onBytes.mock.lastCall[0]]).toEqual([80, 82, 83]);
  await link.write(SERIAL, Uint8Array.of(0xff, 0xaa));
  expect(device.writeCharacteristicWithResponseForService.mock.lastCall[2]).toBe("/6o=");

  device.onDisconnected.mock.lastCall[0]();
  await expect(link.closed).resolves.toBeUndefined();
});
