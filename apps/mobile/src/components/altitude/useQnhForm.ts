import { qnhForHeight, STANDARD_HPA } from "@packages/domain/altitude/atmosphere";
import type { Qnh } from "@packages/domain/tracker/qnh";
import { readGnssAltitude, readPressureAltitude } from "@packages/domain/tracker/readings";
import { type QnhInput, qnhInputSchema } from "@packages/domain/tracker/samples";
import { fromUnit, toUnit } from "@packages/domain/units/units";
import { useFormik } from "formik";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch, useStore } from "react-redux";

import { useFormat } from "@/hooks/useFormat";
import { trackerNow } from "@/store/altitude/trackerClock";
import { inputGiven } from "@/store/recording/recordingSlice";

export const QNH_METHODS = ["hPa", "inHg", "height", "gnss"] as const;
type Method = (typeof QNH_METHODS)[number];

const NUDGE = { hPa: 1, inHg: 0.01 };

export function useQnhForm(qnh: Qnh | null) {
  const { t } = useTranslation("altitude");
  const format = useFormat();
  const dispatch = useDispatch();
  const store = useStore<RootState>();
  const [method, setMethod] = useState<Method>(format.units.pressure);

  function hpaOf(typed: string): number | null {
    if (method === "hPa" || method === "inHg") return format.parse(typed, method);
    const { tracker } = store.getState().recording;
    const nowT = trackerNow(tracker);
    const baroAlt = readPressureAltitude(tracker, nowT);
    const heightM =
      method === "gnss"
        ? readGnssAltitude(tracker, nowT)
        : format.parse(typed, format.units.altitude);
    return baroAlt === null || heightM === null ? null : qnhForHeight(baroAlt, heightM);
  }

  /** False if it is no QNH that the weather gives. */
  function set(wanted: number | null, origin: QnhInput["origin"]): boolean {
    const { data: hpa } = qnhInputSchema.shape.hpa.safeParse(wanted);
    if (hpa !== undefined) dispatch(inputGiven({ kind: "qnh", hpa, origin }));
    return hpa !== undefined;
  }

  const form = useFormik({
    initialValues: { typed: "" },
    validateOnBlur: false,
    onSubmit({ typed }, { resetForm, setErrors }) {
      const origin = method === "height" || method === "gnss" ? method : "manual";
      if (set(hpaOf(typed), origin)) resetForm();
      else setErrors({ typed: t(`invalid.${origin}`) });
    },
  });

  return {
    form,
    method,
    chooseMethod(chosen: Method): void {
      setMethod(chosen);
      form.resetForm();
    },
    /** To the next whole step of the pilot's unit. */
    nudge(direction: 1 | -1): void {
      const unit = format.units.pressure;
      const steps = toUnit(qnh?.hpa ?? STANDARD_HPA, unit) / NUDGE[unit];
      const next = Math.floor(direction * steps + 1.01) * direction;
      set(fromUnit(next * NUDGE[unit], unit), "manual");
    },
  };
}
