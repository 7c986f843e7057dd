import { InputError } from "@packages/domain/errors/inputError";
import {
  checkLayoutSize,
  LAYOUT_FAULTS,
  readLayout,
  writeLayout,
} from "@packages/domain/layout/layoutFile";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";

import { files } from "@/platform/files";
import { layoutReplaced } from "@/store/layout/layoutSlice";
import { useEditedPage } from "./useEditedPage";

export function useLayoutFile(onImported: () => void) {
  const { t } = useTranslation(["layout", "common"]);
  const dispatch = useDispatch();
  const { layout } = useEditedPage();
  const [fault, setFault] = useState<string | null>(null);

  function causeOf(error: unknown): string {
    if (!(error instanceof InputError)) return t("common:error.load");
    const code = LAYOUT_FAULTS.find((known) => known === error.code) ?? "notLayout";
    return t(`fault.${code}`, { replace: error.details });
  }

  return {
    fault,

    async importFile() {
      try {
        const [file] = await files.pick();
        if (!file) return;
        checkLayoutSize(file.sizeBytes);
        dispatch(layoutReplaced(readLayout(new TextDecoder().decode(await file.read()))));
        onImported();
      } catch (error) {
        setFault(causeOf(error));
      }
    },

    async exportFile() {
      const content = writeLayout(layout, 2);
      try {
        await files.share({ name: "glider-layout.json", mimeType: "application/json", content });
      } catch {
        setFault(t("common:error.save"));
      }
    },
  };
}
