import { readVario } from "@packages/domain/tracker/readings";
import { memo, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { DASHES } from "@/format/format";
import { useFormat } from "@/hooks/useFormat";
import { useReading } from "@/instruments/useReading";
import { cockpitIds } from "@/testIds/cockpit";
import { CLIMB_RAMP } from "@/theme/climbRamp";
import { TileFrame } from "../tile/TileFrame";
import { TileValue } from "../tile/TileValue";
import { TileBodyContext, useTile, useTileBody } from "../tile/useTile";
import { TrendSymbol } from "./symbols";

const FULL_SCALE_MS = 5;
const BAR_ROOM = 18;
const BAR_FROM_HEIGHT = 90;

const share = (climbMs: number) => 50 + (50 * climbMs) / FULL_SCALE_MS;

/** Fills from the middle: to the right in lift and to the left in sink. */
const ClimbBar = memo(function ClimbBar({ climbMs }: { climbMs: number }) {
  const [low, high] = [Math.min(0, climbMs), Math.max(0, climbMs)];
  return (
    <View className="h-[14px] overflow-hidden rounded-full border-[1.5px] border-ink">
      {CLIMB_RAMP.map(({ fromMs, color }, step) => {
        const left = share(Math.max(low, fromMs));
        const right = share(Math.min(high, CLIMB_RAMP[step + 1]?.fromMs ?? high));
        const width = Math.max(0, right - left);
        return (
          <View
            key={color}
            style={{
              position: "absolute",
              top: 0,
              bottom: 0,
              left: `${left}%`,
              width: `${width}%`,
              backgroundColor: color,
            }}
          />
        );
      })}
      <View className="h-full w-[1.5px] self-center bg-ink" />
    </View>
  );
});

function VarioBody({ value, unit, barMs }: { value: string; unit: string; barMs: number }) {
  const { width, height } = useTileBody();
  const withBar = height >= BAR_FROM_HEIGHT;
  const room = useMemo(
    () => ({ width, height: height - (withBar ? BAR_ROOM : 0) }),
    [width, height, withBar],
  );
  const sign = value.startsWith("+") ? "+" : value.startsWith("−") ? "−" : "";
  return (
    <TileBodyContext value={room}>
      <TileValue
        value={value.slice(sign.length)}
        unit={unit}
        symbol={
          value === DASHES
            ? undefined
            : (size, color) => <TrendSymbol size={size} color={color} sign={sign} />
        }
        testID={cockpitIds.value("vario")}
      />
      {withBar && <ClimbBar climbMs={barMs} />}
    </TileBodyContext>
  );
}

export function VarioTile() {
  const { t } = useTranslation("cockpit");
  const format = useFormat();
  const { unit } = useTile();
  const { average, fromGnss, ...shown } = useReading((tracker, nowT) => {
    const { climbMs = null, averageMs = null, source } = readVario(tracker, nowT) ?? {};
    const climb = format.vario(climbMs, { unit });
    return {
      value: climb.value,
      unit: climb.unit,
      fromGnss: source === "gnss",
      barMs: Math.round(10 * (climbMs ?? 0)) / 10,
      average: format.vario(averageMs, { unit }).value,
    };
  });
  const name = t(fromGnss ? "gnssVario" : "tile.vario.name");
  const footer = t("average", { value: average });

  // In a tile of one row the average shares the label's line, which leaves the height to the value.
  return (
    <TileFrame label={name} footer={footer} footerFromHeight={110}>
      <VarioBody {...shown} />
    </TileFrame>
  );
}
