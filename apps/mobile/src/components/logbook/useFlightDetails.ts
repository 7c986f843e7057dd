import { flightDetailsSchema, type LogbookEntry } from "@packages/domain/logbook/entry";
import { useFormik } from "formik";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { validateWith } from "@/components/common/Field";
import { useNotice } from "@/hooks/useNotice";
import { flightRepository } from "@/repositories/flightRepository";
import { logbookRepository } from "@/repositories/logbookRepository";

export type FlightDetailsProps = {
  entry: LogbookEntry;
  onClose: () => void;
  onDeleted?: () => void;
};

export function useFlightDetails({ entry, onClose, onDeleted }: FlightDetailsProps) {
  const { t } = useTranslation("logbook");
  const notify = useNotice();
  const [failed, setFailed] = useState(false);

  const form = useFormik({
    initialValues: { title: entry.title, glider: entry.glider, notes: entry.notes },
    validate: validateWith(flightDetailsSchema),
    onSubmit: (values) =>
      logbookRepository
        .saveDetails(entry.id, flightDetailsSchema.parse(values))
        .then(onClose, () => setFailed(true)),
  });

  async function remove() {
    try {
      await flightRepository.remove(entry.id);
    } catch {
      return setFailed(true);
    }
    notify(t("details.deleted"));
    onClose();
    onDeleted?.();
  }

  return { form, failed, remove };
}
