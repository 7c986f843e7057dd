import { InputError } from "@packages/domain/errors/inputError";
import { useTranslation } from "react-i18next";

import { connectionFault } from "@/api/connectionFault";
import type { FileOutcome } from "@/repositories/operatorFiles";
import { airspaceIds } from "@/testIds/maps";
import { Banner } from "../common/Banner";

const MAX_LISTED = 100;
const WORDED_REFUSALS = ["tooLarge", "notText", "noColumns", "damagedFile"] as const;

export function ImportReport({ outcomes }: { outcomes: FileOutcome[] }) {
  const { t } = useTranslation(["airspace", "common"]);

  function refusal(error: unknown): string {
    if (!(error instanceof InputError))
      return t(`common:error.${connectionFault(error) ?? "save"}`);
    return t(`refused.${WORDED_REFUSALS.find((code) => code === error.code) ?? "empty"}`);
  }

  return outcomes.map((outcome) => {
    const { name } = outcome;
    if ("error" in outcome) {
      return (
        <Banner
          key={name}
          tone="danger"
          title={name}
          text={refusal(outcome.error)}
          testID={airspaceIds.report}
        />
      );
    }
    const { entries, skipped } = outcome;
    const lines = skipped
      .slice(0, MAX_LISTED)
      .map((bad) =>
        [t("skippedLine", { line: bad.line }), bad.name, t(`reason.${bad.reason}`)]
          .filter(Boolean)
          .join(" · "),
      );
    return (
      <Banner
        key={name}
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
  });
}
