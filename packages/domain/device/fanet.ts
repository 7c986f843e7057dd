import { addressOf, callSign, decimal, divided, type Fields, hex } from "./fields";
import type { Decoded } from "./messages";

const KMH_PER_MS = 3.6;
const FRAME = { tracking: 1, name: 2, ground: 7 };
const FIRST_GROUND_STATE = 10;
const UNITS_PER_DEGREE = { lat: 93_206, lon: 46_603 };

const fanetAddress = (maker: number, id: number) =>
  addressOf(((maker & 0xff) << 16) | (id & 0xffff));

const isOffEarth = (lat: number, lon: number) => Math.abs(lat) > 90 || Math.abs(lon) > 180;

function neighbour(fields: Fields): Decoded {
  // A name may hold commas, so the fields after it are counted from the end.
  const [state, ...values] = fields.slice(-7).map((field) => decimal(field, -1000));
  const [lat = null, lon = null, altM = null, climbMs = null, kmh = null, trackDeg = null] = values;
  const [maker, id] = [hex(fields[1]), hex(fields[2])];
  if (fields.length < 11 || maker === null || id === null || lat === null || lon === null)
    return "junk";
  if (isOffEarth(lat, lon)) return "junk";
  return {
    kind: "fanet",
    address: fanetAddress(maker, id),
    name: callSign(fields.slice(3, -7).join(",")),
    lat,
    lon,
    altM,
    onGround: (state ?? 0) >= FIRST_GROUND_STATE,
    trackDeg,
    speedMs: divided(kmh, KMH_PER_MS),
    climbMs,
  };
}

export const FANET_SENTENCES = { FNNGB: neighbour };

function flightOf(view: DataView) {
  const [word, speed, climb] = [view.getUint16(6, true), view.getUint8(8), view.getUint8(9)];
  // The top bit of each value multiplies the rest; the climb's rest is signed.
  return {
    altM: (word & 0x7ff) * (word & 0x800 ? 4 : 1),
    speedMs: ((speed & 0x7f) * (speed & 0x80 ? 2.5 : 0.5)) / KMH_PER_MS,
    climbMs: (((climb << 25) >> 25) * (climb & 0x80 ? 5 : 1)) / 10,
    trackDeg: (view.getUint8(10) * 360) / 256,
  };
}

function decodePayload(type: number, address: string, payload: Uint8Array): Decoded {
  if (type === FRAME.name) {
    const name = callSign(new TextDecoder().decode(payload));
    return name ? { kind: "name", address, name } : "ignored";
  }
  if (type !== FRAME.tracking && type !== FRAME.ground) return "ignored";
  const onGround = type === FRAME.ground;
  if (payload.length < (onGround ? 7 : 11)) return "junk";

  const view = new DataView(payload.buffer, payload.byteOffset, payload.length);
  const int24 = (offset: number) => (view.getInt32(offset, true) << 8) >> 8;
  const [lat, lon] = [int24(0) / UNITS_PER_DEGREE.lat, int24(3) / UNITS_PER_DEGREE.lon];
  if (isOffEarth(lat, lon)) return "junk";
  return {
    kind: "fanet",
    address,
    name: null,
    lat,
    lon,
    onGround,
    ...(onGround ? { altM: null, speedMs: null, climbMs: null, trackDeg: null } : flightOf(view)),
  };
}

/** `#FNF maker,id,broadcast,signature,type,length,payload`, all in hex. */
export function decodeFanetLine(line: string): Decoded {
  if (!line.startsWith("#FNF ")) return "ignored";
  const fields = line.slice("#FNF ".length).trim().split(",");
  const [maker = null, id = null, , , type = null, length] = fields.map(hex);
  const digits = fields[6] ?? "";
  const whole = digits.length / 2 === length && /^[0-9a-f]*$/i.test(digits);
  if (maker === null || id === null || type === null || !whole) return "junk";
  const payload = Uint8Array.from(digits.match(/../g) ?? [], (pair) => Number.parseInt(pair, 16));
  return decodePayload(type, fanetAddress(maker, id), payload);
}

/** A frame as it came over the air. */
export function decodeFanetFrame(frame: Uint8Array): Decoded {
  const [header = 0, maker = 0, idLow = 0, idHigh, extension = 0] = frame;
  if (idHigh === undefined) return "junk";
  const destinationAndSignature = (extension & 0x20 ? 3 : 0) + (extension & 0x10 ? 4 : 0);
  const payloadAt = 4 + (header & 0x80 ? 1 + destinationAndSignature : 0);
  return decodePayload(
    header & 0x3f,
    fanetAddress(maker, (idHigh << 8) | idLow),
    frame.subarray(payloadAt),
  );
}
