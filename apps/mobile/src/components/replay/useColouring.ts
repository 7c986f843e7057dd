import type { Replay } from "@packages/domain/replay/openReplay";
import type { Knot } from "@packages/domain/replay/strands";
import { clamp } from "@packages/domain/replay/timeline";
import { useMemo } from "react";

import { useFormat } from "@/hooks/useFormat";
import { usePreference } from "@/hooks/usePreference";
import { CLIMB_RAMP, climbColor } from "@/theme/climbRamp";
import { AMOUNT_RAMP } from "@/theme/replay";
import { colouringPreference } from "./preferences";

const NEXT = { climb: "height", height: "speed", speed: "climb" } as const;

function amountColor(amount: number | null, least: number, most: number): string {
  const band = Math.floor((((amount ?? Number.NaN) - least) / (most - least)) * AMOUNT_RAMP.length);
  return AMOUNT_RAMP[clamp(band, 0, AMOUNT_RAMP.length - 1)] ?? climbColor(null);
}

/** How the track is coloured, and the key to it. */
export function useColouring({ analysis, recording }: Replay) {
  const [by, setBy] = usePreference(colouringPreference);
  const format = useFormat();

  const scale = useMemo(() => {
    if (by === "climb") {
      const [least, most] = [CLIMB_RAMP[1].fromMs, CLIMB_RAMP[5].fromMs];
      return {
        colorOf: (knot: Knot) => climbColor(knot.climbMs),
        colors: CLIMB_RAMP.map(({ color }) => color),
        range: `${format.vario(least).value} … ${format.vario(most).text}`,
      };
    }
    const heights = analysis.source && analysis.altitudes[analysis.source];
    const [least, most, measure] =
      by === "height"
        ? [heights?.min ?? null, heights?.max ?? null, format.altitude]
        : [0, recording.summary.maxSpeedMs, format.speed];
    return {
      colorOf: (knot: Knot) =>
        amountColor(by === "height" ? knot.heightM : knot.speedMs, least ?? 0, most ?? 0),
      colors: AMOUNT_RAMP,
      range: `${measure(least).value} … ${measure(most).text}`,
    };
  }, [by, format, analysis, recording]);

  return { ...scale, by, next: () => setBy(NEXT[by]) };
}
