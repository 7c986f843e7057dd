import dayjs from "dayjs";
import { useTranslation } from "react-i18next";
import { useStore } from "react-redux";

import { useNotice } from "@/hooks/useNotice";
import { files } from "@/platform/files";
import { useAppSelector } from "@/store/hooks";
import { importFiles } from "@/store/logbook/importFiles";
import {
  type OnProgress,
  type Progress,
  transferAdvanced,
  transferEnded,
} from "@/store/logbook/logbookSlice";
import { writeArchive } from "@/store/logbook/writeArchive";

/** Starts the long jobs. Their progress is in the store, so they outlive the page. */
export function useTransfers() {
  const { t } = useTranslation("logbook");
  const store = useStore<RootState>();
  const notify = useNotice();
  const busy = useAppSelector((state) => state.logbook.progress !== null);

  function reporter(job: Progress["job"]): OnProgress {
    return (done, total) => {
      if (store.getState().logbook.cancelled) return false;
      store.dispatch(transferAdvanced({ job, done, total }));
      return true;
    };
  }

  return {
    busy,

    async importFiles() {
      const picked = await files.pick({ multiple: true }).catch(() => notify(t("refusal.failed")));
      if (picked?.length) {
        store.dispatch(transferEnded(await importFiles(picked, reporter("importing"))));
      }
    },

    async exportArchive() {
      const name = `glider-logbook-${dayjs().format("YYYY-MM-DD")}.zip`;
      await files
        .shareInParts({ name, mimeType: "application/zip" }, (append) =>
          writeArchive(append, reporter("exporting")),
        )
        .catch(() => notify(t("export.failed")));
      store.dispatch(transferEnded(null));
    },
  };
}
