import { InputError } from "@packages/domain/errors/inputError";
import { useTranslation } from "react-i18next";

import { connectionFault } from "@/api/connectionFault";
import { joined } from "@/format/joined";
import type { ImportResult } from "@/repositories/hazardFileRepository";
import type { FileOutcome } from "@/repositories/operatorFiles";
import { airspaceIds } from "@/testIds/maps";
import { Banner } from "../common/Banner";

const MAX_LISTED = 100;
const REFUSALS = new Map<string, "tooLarge" | "notText" | "noColumns" | "damagedFile">([
  ["tooLarge", "tooLarge"],
  ["tooManyPoints", "tooLarge"],
  ["notText", "notText"],
  ["noColumns", "noColumns"],
  ["damagedFile", "damagedFile"],
]);

function Refusal({ name, error }: { name: string; error: unknown }) {
  const { t } = useTranslation(["airspace", "common"]);
  const text =
    error instanceof InputError
      ? t(`refused.${REFUSALS.get(error.code) ?? "empty"}`)
      : t(`common:error.${connectionFault(error) ?? "save"}`);
  return <Banner tone="danger" title={name} text={text} testID={airspaceIds.report} />;
}

function Result({ name, entries, skipped }: ImportResult & { name: string }) {
  const { t } = useTranslation("airspace");
  const lines = skipped
    .slice(0, MAX_LISTED)
    .map((bad) =>
      joined(t("skippedLine", { line: bad.line }), bad.name, t(`reason.${bad.reason}`)),
    );
  return (
    <Banner
      tone={skipped.length > 0 ? "warning" : "good"}
      title={t("imported", { name, entries })}
      text={
        skipped.length > 0
          ? [t("skipped", { total: skipped.length }), ...lines].join("\n")
          : undefined
      }
      testID={airspaceIds.report}
    />
  );
}

export function ImportReport({ outcomes }: { outcomes: FileOutcome[] }) {
  return outcomes.map((outcome) =>
    "error" in outcome ? (
      <Refusal key={outcome.name} {...outcome} />
    ) : (
      <Result key={outcome.name} {...outcome} />
    ),
  );
}
