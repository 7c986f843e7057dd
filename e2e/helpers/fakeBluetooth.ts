import type { Channel } from "@packages/domain/device/profiles";
import type { Page } from "@playwright/test";

type FakeDevice = {
  notify: (characteristic: string, bytes: number[]) => void;
  isListening: () => boolean;
  drop: () => void;
  written: number[];
};

declare global {
  var fakeDevices: Record<string, FakeDevice>;
}

const NOTIFICATION_BYTES = 20;

/** Gives the page a Web Bluetooth whose chooser picks these devices in turn. */
export async function installBluetooth(
  page: Page,
  devices: Record<string, Channel[]>,
): Promise<void> {
  await page.addInitScript((channelsByName) => {
    globalThis.fakeDevices = {};
    const choices = Object.entries(channelsByName).map(([name, channels]) => {
      const events = new EventTarget();
      const written: number[] = [];
      let listening = false;
      const characteristics = channels.map(({ service, characteristic }) => ({
        uuid: characteristic,
        service: { uuid: service },
        value: new DataView(new ArrayBuffer(0)),
        oncharacteristicvaluechanged() {},
        async startNotifications() {
          listening = true;
        },
        writeValueWithResponse: async (bytes: Uint8Array) => void written.push(...bytes),
      }));
      const drop = () => {
        listening = false;
        events.dispatchEvent(new Event("gattserverdisconnected"));
      };
      fakeDevices[name] = {
        written,
        drop,
        isListening: () => listening,
        notify(uuid, bytes) {
          const found = characteristics.find((each) => each.uuid === uuid);
          if (!found || !listening) return;
          found.value = new DataView(Uint8Array.from(bytes).buffer);
          found.oncharacteristicvaluechanged();
        },
      };
      const server = {
        getPrimaryServices: async () => [{ getCharacteristics: async () => characteristics }],
      };
      return Object.assign(events, {
        id: name,
        name,
        gatt: { connect: async () => server, disconnect: drop },
      });
    });
    const bluetooth = {
      getAvailability: async () => true,
      requestDevice: async () => choices.shift(),
    };
    Object.defineProperty(navigator, "bluetooth", { value: bluetooth });
  }, devices);
}

/** Sends bytes as a device would, cut into small notifications. */
export async function transmit(
  page: Page,
  name: string,
  channel: Channel,
  content: string | number[],
) {
  await page.waitForFunction((device) => fakeDevices[device]?.isListening(), name);
  await page.evaluate(
    ({ device, uuid, bytes, size }) => {
      for (let at = 0; at < bytes.length; at += size)
        fakeDevices[device]?.notify(uuid, bytes.slice(at, at + size));
    },
    {
      device: name,
      uuid: channel.characteristic,
      bytes: typeof content === "string" ? [...Buffer.from(content)] : content,
      size: NOTIFICATION_BYTES,
    },
  );
}
