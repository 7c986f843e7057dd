import { type Channel, GLASSES, PROFILES } from "@packages/domain/device/profiles";
import type { BluetoothPort } from "@packages/platform/bluetooth";

/** Web Bluetooth does not tell the link's size, and every link takes this much. */
const SMALLEST_WRITE_BYTES = 20;

const chosen = new Map<string, BluetoothDevice>();

/** Most browsers forget a device with the page, so after a reload it must be chosen again. */
async function deviceOf(id: string): Promise<BluetoothDevice | undefined> {
  const remembered = chosen.has(id) ? [] : await navigator.bluetooth?.getDevices?.();
  return chosen.get(id) ?? remembered?.find((device) => device.id === id);
}

export const bluetooth: BluetoothPort = {
  state: async () => ((await navigator.bluetooth?.getAvailability()) ? "on" : "unavailable"),

  scan(onFound) {
    const optionalServices = [...PROFILES, GLASSES.commands].map(({ service }) => service);
    navigator.bluetooth.requestDevice({ acceptAllDevices: true, optionalServices }).then(
      (device) => {
        chosen.set(device.id, device);
        onFound({
          id: device.id,
          name: device.name ?? device.id,
          services: [],
          makerData: new Uint8Array(),
        });
      },
      // The pilot closed the chooser.
      () => {},
    );
    return () => {};
  },

  async connect(id) {
    const device = await deviceOf(id);
    if (!device?.gatt) throw new Error("The browser does not know this device.");
    const services = await (await device.gatt.connect()).getPrimaryServices();
    const offered = (
      await Promise.all(services.map((service) => service.getCharacteristics()))
    ).flat();
    const find = ({ service, characteristic }: Channel) =>
      offered.find((each) => each.service.uuid === service && each.uuid === characteristic);

    return {
      closed: new Promise((resolve) =>
        device.addEventListener("gattserverdisconnected", () => resolve(), { once: true }),
      ),
      maxWriteBytes: SMALLEST_WRITE_BYTES,
      has: (channel) => find(channel) !== undefined,
      subscribe(channel, onBytes) {
        const found = find(channel);
        if (!found) return;
        found.oncharacteristicvaluechanged = () => {
          const { value } = found;
          if (value) onBytes(new Uint8Array(value.buffer, value.byteOffset, value.byteLength));
        };
        found.startNotifications().catch(() => {});
      },
      write: async (channel, bytes) => find(channel)?.writeValueWithResponse(new Uint8Array(bytes)),
    };
  },

  disconnect: async (id) => (await deviceOf(id))?.gatt?.disconnect(),
};
