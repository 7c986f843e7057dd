import { gnssAltitude, pressureAltitude } from "../altitude/references";
import type { Fix } from "../track/fix";

/** A B line at one place in the Alps. */
export function fixLine(time: string, baro = "01457", gnss = "01502", validity = "A"): string {
  return `B${time}4630000N00754000E${validity}${baro}${gnss}`;
}

export function igcBytes(...lines: string[]): Uint8Array {
  return new TextEncoder().encode(`${lines.join("\r\n")}\r\n`);
}

export function fixAt(time: string, fields: Partial<Fix> = {}): Fix {
  return {
    kind: "fix",
    t: Date.parse(time),
    lat: 46.5,
    lon: 7.9,
    gnssAlt: gnssAltitude(1502),
    baroAlt: pressureAltitude(1457),
    speed: null,
    heading: null,
    accuracyM: null,
    altAccuracyM: null,
    ...fields,
  };
}
