import type { BluetoothPort, BluetoothState } from "@packages/platform/bluetooth";
import { fromUint8Array, toUint8Array } from "js-base64";
import { BleManager, State } from "react-native-ble-plx";

import { isBluetoothPermitted, settledState } from "./bluetoothPermission.native";

const WANTED_MTU = 185;
const ATT_HEADER_BYTES = 3;
const FIRST_TRY_MS = 10_000;

const STATES: Partial<Record<State, BluetoothState>> = {
  [State.PoweredOn]: "on",
  [State.Unauthorized]: "denied",
  [State.Unsupported]: "unavailable",
};

/** The library's one manager. iOS asks for permission when it is first made, so it is made late. */
const manager = () => new BleManager();

export const bluetooth: BluetoothPort = {
  async state() {
    return (await isBluetoothPermitted()) ? (STATES[await settledState()] ?? "off") : "denied";
  },

  scan(onFound) {
    // Unfiltered, since many instruments advertise no service.
    const started = manager().startDeviceScan(null, null, (_error, device) => {
      if (!device) return;
      onFound({
        id: device.id,
        name: device.localName ?? device.name ?? "",
        services: device.serviceUUIDs ?? [],
        makerData: toUint8Array(device.manufacturerData ?? ""),
      });
    });
    started.catch(() => {});
    return () =>
      void manager()
        .stopDeviceScan()
        .catch(() => {});
  },

  async connect(id, { patient }) {
    await settledState();
    const device = await manager().connectToDevice(
      id,
      patient ? { autoConnect: true } : { timeout: FIRST_TRY_MS },
    );
    const closed = new Promise<void>((resolve) => {
      const subscription = device.onDisconnected(() => {
        subscription.remove();
        resolve();
      });
    });
    await device.discoverAllServicesAndCharacteristics();
    const { mtu } = await device.requestMTU(WANTED_MTU).catch(() => device);
    const services = await device.services();
    const offered = (
      await Promise.all(services.map((service) => service.characteristics()))
    ).flat();

    return {
      closed,
      maxWriteBytes: mtu - ATT_HEADER_BYTES,
      has: ({ service, characteristic }) =>
        offered.some(({ serviceUUID, uuid }) => serviceUUID === service && uuid === characteristic),
      subscribe({ service, characteristic }, onBytes) {
        device.monitorCharacteristicForService(service, characteristic, (_error, notified) => {
          if (notified?.value) onBytes(toUint8Array(notified.value));
        });
      },
      async write({ service, characteristic }, bytes) {
        await device.writeCharacteristicWithResponseForService(
          service,
          characteristic,
          fromUint8Array(bytes),
        );
      },
    };
  },

  async disconnect(id) {
    // It rejects when there is nothing to cancel.
    await manager()
      .cancelDeviceConnection(id)
      .catch(() => {});
  },
};
