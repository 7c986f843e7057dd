import { pressureOfAltitude } from "../altitude/atmosphere";
import { pressureAltitude } from "../altitude/references";
import { decimal, divided, type Fields, hex, within } from "./fields";
import type { Decoded, VarioMessage } from "./messages";

const LK8EX1_PERCENT_FROM = 1000;

export function varioMessage(values: Partial<VarioMessage>): VarioMessage {
  const { hpa = null, climbMs = null, temperatureC = null } = values;
  const { batteryPercent = null, batteryVolts = null } = values;
  return {
    kind: "vario",
    hpa: within(hpa, 150, 1100),
    climbMs,
    temperatureC,
    batteryPercent: within(batteryPercent, 0, 100),
    batteryVolts,
  };
}

function hpaAt(metres: number | null): number | null {
  const baroAlt = pressureAltitude(metres);
  return baroAlt === null ? null : pressureOfAltitude(baroAlt);
}

function xcTracer(fields: Fields): VarioMessage {
  return varioMessage({
    hpa: decimal(fields[17]),
    climbMs: decimal(fields[13]),
    batteryPercent: decimal(fields[18]),
  });
}

function lxwp0(fields: Fields): VarioMessage {
  const climbs = fields.slice(4, 10).flatMap((field) => decimal(field) ?? []);
  return varioMessage({ hpa: hpaAt(decimal(fields[3])), climbMs: climbs.at(-1) });
}

function lk8ex1(fields: Fields): VarioMessage {
  const battery = decimal(fields[5], 999);
  const inPercent = battery !== null && battery >= LK8EX1_PERCENT_FROM;
  return varioMessage({
    hpa: divided(decimal(fields[1], 999_999), 100) ?? hpaAt(decimal(fields[2], 99_999, 999_999)),
    climbMs: divided(decimal(fields[3], 9999), 100),
    temperatureC: decimal(fields[4], 99, 999),
    batteryPercent: inPercent ? battery - LK8EX1_PERCENT_FROM : null,
    batteryVolts: inPercent ? null : battery,
  });
}

function blueFly(fields: Fields): VarioMessage {
  return varioMessage({
    hpa: divided(decimal(fields[1]), 100),
    climbMs: divided(decimal(fields[2]), 100),
    temperatureC: decimal(fields[3]),
    batteryPercent: decimal(fields[4]),
    batteryVolts: decimal(fields[6]),
  });
}

export const VARIO_SENTENCES = {
  XCTRC: xcTracer,
  LXWP0: lxwp0,
  LK8EX1: lk8ex1,
  BFV: blueFly,
  BFX: blueFly,
};

/** BlueFly's plain lines have no checksum, so only a likely value is believed. */
export function decodeBlueFlyLine(line: string): Decoded {
  const [word, value] = line.trim().split(" ");
  const believed = (name: "hpa" | "batteryVolts" | "temperatureC", number: number | null) =>
    number === null ? "junk" : varioMessage({ [name]: number });
  switch (word) {
    case "PRS":
    case "_PRS":
      return believed("hpa", within(divided(hex(value), 100), 200, 1100));
    case "BAT":
      return believed("batteryVolts", within(divided(hex(value), 1000), 1, 6));
    case "TMP":
      return believed("temperatureC", within(divided(decimal(value), 10), -60, 90));
    case "BFV":
    case "BST":
    case "SET":
      return "ignored";
    default:
      return "junk";
  }
}
