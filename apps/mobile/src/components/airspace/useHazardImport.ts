import { checkHazardFileSize, type HazardKind } from "@packages/domain/hazards/hazardFile";
import type { PickedFile } from "@packages/platform/files";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { connectionFault } from "@/api/connectionFault";
import { useFormat } from "@/hooks/useFormat";
import { useNotice } from "@/hooks/useNotice";
import { files } from "@/platform/files";
import { type HazardFileKey, hazardFileRepository } from "@/repositories/hazardFileRepository";
import { type FileOutcome, syncOperatorFiles } from "@/repositories/operatorFiles";

type Source = HazardKind | "server";

async function importFile(
  kind: HazardKind,
  { name, sizeBytes, read }: PickedFile,
): Promise<FileOutcome> {
  try {
    checkHazardFileSize(sizeBytes);
    const file = { kind, name, origin: "phone", datedAt: Date.now() } as const;
    return { name, ...(await hazardFileRepository.save(file, await read())) };
  } catch (error) {
    return { name, error };
  }
}

export function useHazardImport() {
  const { t } = useTranslation(["airspace", "common"]);
  const format = useFormat();
  const notify = useNotice();
  const [busy, setBusy] = useState<Source | null>(null);
  const [report, setReport] = useState<{ source: Source; outcomes: FileOutcome[] } | null>(null);

  async function run(source: Source, work: () => Promise<FileOutcome[]>): Promise<FileOutcome[]> {
    setBusy(source);
    try {
      const outcomes = await work();
      setReport({ source, outcomes });
      if (outcomes.length === 0) notify(t("serverEmpty"));
      return outcomes;
    } catch (error) {
      notify(t(`common:error.${connectionFault(error) ?? "load"}`));
      return [];
    } finally {
      setBusy(null);
    }
  }

  return {
    busy,
    outcomesOf: (source: Source) => (report?.source === source ? report.outcomes : []),
    fetchFromServer: () => run("server", syncOperatorFiles),
    remove: (file: HazardFileKey) =>
      hazardFileRepository.remove(file).catch(() => notify(t("common:error.save"))),

    async pick(kind: HazardKind) {
      const picked = await files.pick({ multiple: true });
      if (picked.length > 0)
        await run(kind, () => Promise.all(picked.map((file) => importFile(kind, file))));
    },

    /** Resolves to whether any notice was stored. */
    async paste(text: string): Promise<boolean> {
      const bytes = new TextEncoder().encode(text);
      const now = Date.now();
      const name = t("pasted", {
        time: `${format.date(now)} ${format.time(now, { seconds: true })}`,
      });
      const file = { name, sizeBytes: bytes.length, read: async () => bytes };
      const [outcome] = await run("notices", async () => [await importFile("notices", file)]);
      return outcome !== undefined && "entries" in outcome && outcome.entries > 0;
    },
  };
}
