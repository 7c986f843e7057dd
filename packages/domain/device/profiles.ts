import { openReplies } from "./activeLook";
import { decodeFanetFrame } from "./fanet";
import type { Decoded } from "./messages";
import { readSerial, type UnfinishedLine } from "./serialReader";
import { varioMessage } from "./varios";

/** A Bluetooth characteristic, in lower case. */
export type Channel = { service: string; characteristic: string };

type Profile = Channel & {
  /** Makes a decoder for one connection. */
  open: () => (bytes: Uint8Array) => Decoded[];
};

const standard = (id: string) => `0000${id}-0000-1000-8000-00805f9b34fb`;

function serial(service: string, characteristic: string): Profile {
  return {
    service,
    characteristic,
    open() {
      let unfinished: UnfinishedLine = [];
      return (bytes) => {
        const read = readSerial(unfinished, bytes);
        unfinished = read.unfinished;
        return read.decoded;
      };
    },
  };
}

function oneValue(
  service: string,
  characteristic: string,
  decode: (bytes: Uint8Array) => Decoded,
): Profile {
  return { service: standard(service), characteristic, open: () => (bytes) => [decode(bytes)] };
}

/** Tenths of a pascal, little-endian. */
function decodePressure(bytes: Uint8Array): Decoded {
  if (bytes.length !== 4) return "junk";
  return varioMessage({
    hpa: new DataView(bytes.buffer, bytes.byteOffset).getUint32(0, true) / 1000,
  });
}

const ACTIVELOOK = "0783b03e-8535-b5a0-7140-a304d2495cb";

export const GLASSES = {
  commands: { service: `${ACTIVELOOK}7`, characteristic: `${ACTIVELOOK}a` },
  replies: { service: `${ACTIVELOOK}7`, characteristic: `${ACTIVELOOK}8` },
  flowControl: { service: `${ACTIVELOOK}7`, characteristic: `${ACTIVELOOK}9` },
} satisfies Record<string, Channel>;

/** What we listen to, wherever a device has it. One link may carry a vario and traffic. */
export const PROFILES: readonly Profile[] = [
  // HM-10 (XC Tracer), Nordic UART, Microchip (BlueFly) and Toshiba (SkyDrop).
  serial(standard("ffe0"), standard("ffe1")),
  serial("6e400001-b5a3-f393-e0a9-e50e24dcca9e", "6e400003-b5a3-f393-e0a9-e50e24dcca9e"),
  serial("49535343-fe7d-4ae5-8fa9-9fafd205e455", "49535343-1e4d-4bd9-ba61-23c647249616"),
  serial("e079c6a0-aa8b-11e3-a903-0002a5d5c51b", "b38312c0-aa89-11e3-9cef-0002a5d5c51b"),
  // FlyBeeper's binary mode, and the standard battery level.
  oneValue("181a", standard("2a6d"), decodePressure),
  oneValue("1819", "fec81438-cb89-4c37-93d0-badfced4376e", decodeFanetFrame),
  oneValue("180f", standard("2a19"), ([batteryPercent]) => varioMessage({ batteryPercent })),
  { ...GLASSES.replies, open: openReplies },
];

/** Glasses advertise no service, only maker's data that ends in these bytes. */
export function advertisesGlasses(makerData: Uint8Array): boolean {
  return makerData.at(-2) === 0xf2 && makerData.at(-1) === 0x08;
}
