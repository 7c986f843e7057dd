import {
  activeLook,
  drawGlasses,
  FLOW,
  type GlassesRow,
  resetGlasses,
} from "@packages/domain/device/activeLook";
import { GLASSES } from "@packages/domain/device/profiles";
import { SECOND_MS } from "@packages/domain/time/durations";
import { readAltimeter, readGnssAltitude, readVario } from "@packages/domain/tracker/readings";
import { i18n } from "@packages/i18n/i18n";
import type { BluetoothLink } from "@packages/platform/bluetooth";
import { call, select } from "typed-redux-saga";

import { DASHES, formatFor } from "@/format/format";
import { hasFreshFix } from "@/instruments/useReading";
import { trackerNow } from "../altitude/trackerClock";
import { unitsPreference } from "../preferences/appPreferences";
import {
  type GlassesValue,
  glassesBrightnessPreference,
  glassesValuesPreference,
} from "./devicePreferences";
import { waitMs } from "./waitMs";

/** A little under a second, so that with the screen off every fix ends a wait. */
const REDRAW_MS = 0.9 * SECOND_MS;

/** In English, since the glasses' fonts hold only ASCII. */
function selectRows(state: RootState): GlassesRow[] {
  const t = i18n.getFixedT("en", ["devices", "altitude"]);
  const format = formatFor(unitsPreference.select(state), "en");
  const { tracker } = state.recording;
  const { motion, vario, wind, qnh } = tracker;
  const nowT = trackerNow(tracker);
  const fresh = hasFreshFix(tracker, nowT);
  const values: Record<GlassesValue, string> = {
    baroAlt: format.altitude(readAltimeter(tracker, nowT)).text,
    gnssAlt: format.altitude(readGnssAltitude(tracker, nowT)).text,
    vario: format.vario(readVario(tracker, nowT)?.climbMs ?? null).text,
    speed: format.speed(fresh ? motion.speedMs : null).text,
    glide: format.number(fresh ? vario.glideRatio : null, 1),
    wind: wind
      ? `${format.speed(wind.speedMs).value} ${format.compassPoint(wind.fromDeg)}`
      : DASHES,
    clock: format.time(Date.now()),
  };
  return glassesValuesPreference.select(state).map((name) => {
    const caveat = name === "baroAlt" && !qnh ? `, ${t("altitude:noQnh")}` : "";
    return { label: t(`value.${name}`) + caveat, value: values[name] };
  });
}

function flowControlOf(link: BluetoothLink) {
  let resume = () => {};
  const flow = { open: Promise.resolve(), stopped: false, mustReset: true };
  link.subscribe(GLASSES.flowControl, ([signal]) => {
    if (signal === FLOW.go) {
      flow.stopped = false;
      resume();
    } else if (signal !== FLOW.stop) flow.mustReset = true;
    else if (!flow.stopped) {
      flow.stopped = true;
      flow.open = new Promise((resolve) => {
        resume = resolve;
      });
    }
  });
  return flow;
}

/** Draws the pilot's values once a second. While the glasses say stop, no screen is queued. */
export function* driveGlasses(link: BluetoothLink) {
  const flow = flowControlOf(link);
  let brightnessSent: number | null = null;
  for (;;) {
    yield* call(() => flow.open);
    const startedT = Date.now();
    // The glasses report their battery by themselves only every 30 s.
    const setUp = flow.mustReset ? [...resetGlasses(), ...activeLook.askBattery(1)] : [];
    const brightness = yield* select(glassesBrightnessPreference.select);
    if (brightness !== null && (flow.mustReset || brightness !== brightnessSent)) {
      setUp.push(...activeLook.brightness(brightness));
    }
    brightnessSent = brightness;
    flow.mustReset = false;
    const bytes = Uint8Array.from([...setUp, ...drawGlasses(yield* select(selectRows))]);
    for (let at = 0; at < bytes.length; at += link.maxWriteBytes) {
      yield* call(() => flow.open);
      yield* call(link.write, GLASSES.commands, bytes.subarray(at, at + link.maxWriteBytes));
    }
    yield* waitMs(Math.min(REDRAW_MS, Math.max(0, startedT + REDRAW_MS - Date.now())));
  }
}
