import { compassDeg } from "@packages/domain/geo/sphere";
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "@packages/domain/time/durations";
import {
  fromUnit,
  type Quantity,
  toUnit,
  type Unit,
  type Units,
} from "@packages/domain/units/units";
import { i18n } from "@packages/i18n/i18n";
import { lruMemoize } from "@reduxjs/toolkit";
import dayjs from "dayjs";

export const DASHES = "– –";

/** A figure in the pilot's units: its two parts for a tile, and `text` for a sentence. */
export type Measure = { value: string; unit: string; text: string };

const DECIMALS: Partial<Record<Unit, number>> = { ms: 1, km: 1, nm: 1, mi: 1, inHg: 2 };

const twoDigits = (value: number) => String(Math.floor(value)).padStart(2, "0");

function createFormat(units: Units, language: string) {
  const t = i18n.getFixedT(language, "common");
  const decimalMark = (1.5).toLocaleString(language).charAt(1);
  const compassPoints = t("compassPoints").split(" ");
  const unitLabels = new Map<Unit, string>();

  function unitLabel(unit: Unit): string {
    const label = unitLabels.get(unit) ?? t(`unit.${unit}`);
    unitLabels.set(unit, label);
    return label;
  }

  function number(value: number | null, decimals = 0, signed = false): string {
    if (value === null || !Number.isFinite(value)) return DASHES;
    const size = Math.abs(value).toFixed(decimals);
    const sign = Number(size) === 0 ? "" : value < 0 ? "−" : signed ? "+" : "";
    return sign + size.replace(".", decimalMark);
  }

  function measure(quantity: Quantity, signedByDefault = false) {
    /** Takes the stored unit: metres, metres a second or hPa. */
    return (
      stored: number | null,
      options: { unit?: Unit; signed?: boolean; decimals?: number } = {},
    ): Measure => {
      const { unit = units[quantity], signed = signedByDefault } = options;
      const { decimals = DECIMALS[unit] ?? 0 } = options;
      const value = number(stored === null ? null : toUnit(stored, unit), decimals, signed);
      const label = unitLabel(unit);
      return { value, unit: label, text: value === DASHES ? value : `${value}\u00a0${label}` };
    };
  }

  const moment = (time: number, utc = false) => (utc ? dayjs.utc(time) : dayjs(time));

  return {
    units,
    unitLabel,
    number,
    altitude: measure("altitude"),
    speed: measure("speed"),
    vario: measure("vario", true),
    distance: measure("distance"),
    pressure: measure("pressure"),

    /** What the pilot typed, with either decimal mark, in the stored unit. Null if it is no number. */
    parse(typed: string, unit?: Unit): number | null {
      const plain = typed.trim().replace(",", ".").replace("−", "-");
      if (!/^[+-]?(\d{1,15}(\.\d*)?|\.\d+)$/.test(plain)) return null;
      return unit ? fromUnit(Number(plain), unit) : Number(plain);
    },

    /** 1:42, or 1:42:07 with seconds. */
    duration(ms: number | null, withSeconds = false): string {
      if (ms === null) return DASHES;
      const span = Math.max(0, ms);
      const short = `${Math.floor(span / HOUR_MS)}:${twoDigits((span % HOUR_MS) / MINUTE_MS)}`;
      return withSeconds ? `${short}:${twoDigits((span % MINUTE_MS) / SECOND_MS)}` : short;
    },

    /** In the largest unit that suits: 40 s, 47 min, 3 h, 2 d. */
    age(ms: number): string {
      const whole = (unitMs: number) => ({ value: Math.max(0, Math.floor(ms / unitMs)) });
      if (ms < MINUTE_MS) return t("span.seconds", whole(SECOND_MS));
      if (ms < 2 * HOUR_MS) return t("span.minutes", whole(MINUTE_MS));
      return ms < 2 * DAY_MS ? t("span.hours", whole(HOUR_MS)) : t("span.days", whole(DAY_MS));
    },

    time: (time: number, { seconds = false, utc = false } = {}) =>
      moment(time, utc).format(seconds ? "HH:mm:ss" : "HH:mm"),
    date: (time: number, { utc = false } = {}) => moment(time, utc).format("ll"),
    dateTime: (time: number) => moment(time).format("ll HH:mm"),

    /** WNW for 290. */
    compassPoint: (deg: number) => compassPoints[Math.round(compassDeg(deg) / 22.5) % 16] ?? DASHES,
  };
}

export type Format = ReturnType<typeof createFormat>;

/** Components call `useFormat`; sagas pass the units preference and `i18n.language`. */
export const formatFor = lruMemoize(createFormat, { maxSize: 4 });
