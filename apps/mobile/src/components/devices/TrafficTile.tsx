import { clockHour } from "@packages/domain/device/traffic";
import { bearingDeg } from "@packages/domain/geo/sphere";
import { MINUTE_MS } from "@packages/domain/time/durations";
import { useTranslation } from "react-i18next";
import { useStore } from "react-redux";

import { useFormat } from "@/hooks/useFormat";
import { useIsLive } from "@/instruments/source";
import { useReading } from "@/instruments/useReading";
import { TileFrame } from "../cockpit/tile/TileFrame";
import { TileMessage } from "../cockpit/tile/TileMessage";
import { TileValue } from "../cockpit/tile/TileValue";
import { targetLabel } from "./targetLook";
import { useTargets } from "./useTargets";

/** Closer than this, the distance is in metres or feet, as in an alarm. */
const NEAR_M = 1000;
const TONES = ["plain", "warning", "danger", "danger"] as const;

/** Silence from a receiver that is not there must not read as an empty sky. */
function useReceiverHeard(): boolean {
  const store = useStore<RootState>();
  const live = useIsLive();
  return useReading(() => {
    const statuses = live ? Object.values(store.getState().devices.status) : [];
    return statuses.some(
      ({ connected, trafficT = 0 }) => connected && Date.now() - trafficT < MINUTE_MS,
    );
  });
}

export function TrafficTile() {
  const { t } = useTranslation(["devices", "cockpit"]);
  const format = useFormat();
  const heard = useReceiverHeard();
  const [target] = useTargets();
  const hour = useReading(({ fix, motion }) =>
    fix && target?.position && motion.trackDeg !== null
      ? clockHour(bearingDeg(fix, target.position) - motion.trackDeg)
      : null,
  );
  const label = t("cockpit:tile.traffic.name");

  if (!target) {
    return (
      <TileFrame label={label}>
        <TileMessage text={t(heard ? "noneHeard" : "noReceiver")} />
      </TileFrame>
    );
  }
  const { value, unit } =
    (target.distanceM ?? Infinity) < NEAR_M
      ? format.altitude(target.distanceM)
      : format.distance(target.distanceM);
  return (
    <TileFrame
      label={hour === null ? label : `${label} · ${t("oClock", { hour })}`}
      footer={targetLabel(target, format)}
      tone={TONES[target.level]}
    >
      <TileValue value={value} unit={unit} />
    </TileFrame>
  );
}
