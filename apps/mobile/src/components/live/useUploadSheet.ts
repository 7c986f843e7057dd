import type { FlightId } from "@packages/domain/track/ids";
import { sharingSchema } from "@packages/types/flight";
import { useFormik } from "formik";
import { useState } from "react";

import { flightRepository } from "@/repositories/flightRepository";
import { uploadRepository } from "@/repositories/uploadRepository";
import { validateWith } from "../common/Field";
import { PRIVATELY, useUpload } from "./useUpload";

export function useUploadSheet(flightId: FlightId, onClose: () => void) {
  const { flight, canShare, request } = useUpload(flightId);
  const [choice, setChoice] = useState(PRIVATELY);
  const [failed, setFailed] = useState(false);
  const practice = flight?.origin === "practice";

  async function finish(title: string, decide: () => Promise<void>): Promise<void> {
    try {
      if (title.trim()) await flightRepository.rename(flightId, title.trim());
      await decide();
      onClose();
    } catch {
      setFailed(true);
    }
  }

  const form = useFormik({
    initialValues: { title: "" },
    validate: validateWith(sharingSchema.pick({ title: true })),
    onSubmit: ({ title }) => finish(title, () => request(canShare ? choice : PRIVATELY)),
  });
  const skip = () => finish(form.values.title, () => uploadRepository.skip(flightId));

  return {
    loaded: flight !== undefined,
    practice,
    canShare,
    form,
    choice,
    setChoice,
    failed,
    skip,
  };
}
