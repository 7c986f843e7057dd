import { MINUTE_MS } from "@packages/domain/time/durations";
import type { Wind, WindMeasurement } from "@packages/domain/tracker/wind";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "@/hooks/useFormat";
import { useInstrument } from "@/instruments/useInstrument";
import { useReading } from "@/instruments/useReading";
import { cockpitIds } from "@/testIds/cockpit";
import { TileFrame } from "../tile/TileFrame";
import { TileValue } from "../tile/TileValue";
import { useTile } from "../tile/useTile";
import { MeasuredWindSheet } from "./MeasuredWindSheet";
import { WindArrow } from "./symbols";

/** From this age on, the tile says how long ago the last circle was. */
const OLD_AFTER_MS = 5 * MINUTE_MS;
const ARROW_FROM_WIDTH = 120;

function WindValue({ wind, type }: { wind: Wind | WindMeasurement | undefined; type: string }) {
  const format = useFormat();
  const { unit, width } = useTile();
  const speed = format.speed(wind?.speedMs ?? null, { unit });
  return (
    <TileValue
      value={speed.value}
      unit={wind && `${speed.unit} ${format.compassPoint(wind.fromDeg)}`}
      symbol={
        wind && width >= ARROW_FROM_WIDTH
          ? (size, color) => <WindArrow size={size} color={color} fromDeg={wind.fromDeg} />
          : undefined
      }
      testID={cockpitIds.value(type)}
    />
  );
}

export function WindTile() {
  const { t } = useTranslation("cockpit");
  const format = useFormat();
  const { wind, age } = useReading(({ wind }, nowT) => ({
    wind: wind ?? undefined,
    age: wind && nowT - wind.t >= OLD_AFTER_MS ? format.age(nowT - wind.t) : null,
  }));
  const name = t("tile.wind.name");
  return (
    <TileFrame label={age ? `${name} · ${age}` : name}>
      <WindValue wind={wind} type="wind" />
    </TileFrame>
  );
}

export function MeasuredWindTile() {
  const { t } = useTranslation("cockpit");
  const { flight, latest } = useInstrument(({ flight, tracker }) => ({
    flight,
    latest: tracker.wind?.latest,
  }));
  const [open, setOpen] = useState(false);
  return (
    <>
      <TileFrame
        label={t("tile.measuredWind.name")}
        footer={latest && t("quality", { percent: Math.round(100 * latest.quality) })}
        onPress={flight ? () => setOpen(true) : undefined}
      >
        <WindValue wind={latest} type="measuredWind" />
      </TileFrame>
      {open && flight && <MeasuredWindSheet flight={flight} onClose={() => setOpen(false)} />}
    </>
  );
}
