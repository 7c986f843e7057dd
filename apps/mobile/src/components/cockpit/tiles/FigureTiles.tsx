import { SECOND_MS } from "@packages/domain/time/durations";
import { useTranslation } from "react-i18next";

import { useFormat } from "@/hooks/useFormat";
import { useIsLive } from "@/instruments/source";
import { useInstrument } from "@/instruments/useInstrument";
import { hasFreshFix, useReading } from "@/instruments/useReading";
import { cockpitIds } from "@/testIds/cockpit";
import type { TileType } from "../tile/definition";
import { TileFrame } from "../tile/TileFrame";
import { TileValue } from "../tile/TileValue";
import { useTile } from "../tile/useTile";

/** Steeper glides need a decimal to tell them apart. */
const WHOLE_GLIDE_FROM = 19.95;

function Figure({ type, value, unit }: { type: TileType; value: string; unit?: string }) {
  const { t } = useTranslation("cockpit");
  return (
    <TileFrame label={t(`tile.${type}.name`)}>
      <TileValue value={value} unit={unit} testID={cockpitIds.value(type)} />
    </TileFrame>
  );
}

export function SpeedTile() {
  const format = useFormat();
  const { unit } = useTile();
  const speed = useReading((tracker, nowT) =>
    format.speed(hasFreshFix(tracker, nowT) ? tracker.motion.speedMs : null, { unit }),
  );
  return <Figure type="speed" value={speed.value} unit={speed.unit} />;
}

export function GlideTile() {
  const format = useFormat();
  const value = useReading((tracker, nowT) => {
    const gliding = hasFreshFix(tracker, nowT) && tracker.phase.mode === "fly";
    const ratio = gliding ? tracker.vario.glideRatio : null;
    return format.number(ratio, (ratio ?? 0) < WHOLE_GLIDE_FROM ? 1 : 0);
  });
  return <Figure type="glide" value={value} />;
}

/** In a practice flight or a replay it shows the flight's own time. */
export function ClockTile() {
  const format = useFormat();
  const live = useIsLive();
  const practice = useInstrument(({ flight }) => flight?.origin === "practice");
  const value = useReading(({ fix }, nowT) =>
    format.time(fix && (practice || !live) ? nowT : Date.now()),
  );
  return <Figure type="clock" value={value} />;
}

export function AirtimeTile() {
  const format = useFormat();
  const value = useInstrument(({ tracker }) =>
    format.duration(tracker.totals.airtimeSec * SECOND_MS),
  );
  return <Figure type="airtime" value={value} />;
}
