import * as z from "zod";

import { SECOND_MS } from "../time/durations";

export const pairedDeviceSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** Null until the device has said what it is. */
  type: z.enum(["vario", "glasses", "traffic"]).nullable(),
  lastSeen: z.number().nullable(),
});

export type PairedDevice = z.infer<typeof pairedDeviceSchema>;

/** Devices are known to stay connected while they send nothing. */
const VARIO_SILENT_MS = 5 * SECOND_MS;

/** The first device, in the pilot's order, that is sending pressure. Null leaves it to the phone. */
export function leadingVario(
  paired: readonly PairedDevice[],
  lastPressureT: (id: string) => number | undefined,
  nowT: number,
): PairedDevice | null {
  return (
    paired.find(({ id }) => Math.abs(nowT - (lastPressureT(id) ?? 0)) < VARIO_SILENT_MS) ?? null
  );
}
