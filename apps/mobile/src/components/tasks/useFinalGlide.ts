import { readFinalGlide } from "@packages/domain/course/finalGlide";
import type { Unit } from "@packages/domain/units/units";
import { useTranslation } from "react-i18next";

import { useFormat } from "@/hooks/useFormat";
import { hasFreshFix, useReading } from "@/instruments/useReading";

/** The margin as it is shown, with what it rests on. */
export function useFinalGlide(unit?: Unit) {
  const { t } = useTranslation("tasks");
  const format = useFormat();
  return useReading((tracker, nowT) => {
    const glide = hasFreshFix(tracker, nowT) ? readFinalGlide(tracker) : null;
    const source = glide && t(`source.${glide.source}`);
    return {
      ...format.altitude(glide?.marginM ?? null, { unit, signed: true }),
      reaches: glide !== null && glide.marginM >= 0,
      flying: tracker.phase.mode === "fly",
      basis: glide?.windKnown === false ? `${source} · ${t("noWind")}` : (source ?? undefined),
    };
  });
}
