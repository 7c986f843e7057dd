import type { Channel } from "@packages/domain/device/profiles";

export type BluetoothState = "on" | "off" | "denied" | "unavailable";

export type FoundDevice = { id: string; name: string; services: string[]; makerData: Uint8Array };

export type BluetoothLink = {
  has: (channel: Channel) => boolean;
  /** Until the link closes. */
  subscribe: (channel: Channel, onBytes: (bytes: Uint8Array) => void) => void;
  /** Resolves once the device has taken the bytes, of which there may be `maxWriteBytes`. */
  write: (channel: Channel, bytes: Uint8Array) => Promise<void>;
  maxWriteBytes: number;
  closed: Promise<void>;
};

export type BluetoothPort = {
  state: () => Promise<BluetoothState>;
  /** Returns a function that stops the scan. A browser shows its own chooser instead. */
  scan: (onFound: (device: FoundDevice) => void) => () => void;
  /** With `patient`, a phone waits for as long as the device is away, also in the background. */
  connect: (id: string, options: { patient: boolean }) => Promise<BluetoothLink>;
  /** Also gives up a connection that is being waited for. */
  disconnect: (id: string) => Promise<void>;
};
