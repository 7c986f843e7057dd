import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import { Banner } from "@/components/common/Banner";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { Text } from "@/components/common/Text";
import { logbookSlice, transferCancelled, transferEnded } from "@/store/logbook/logbookSlice";
import { logbookIds } from "@/testIds/logbook";
import { cn } from "@/theme/cn";

const MOST_REFUSALS_LISTED = 50;

/** The progress of an import or export, then what became of each imported file. */
export function TransferStatus({ className }: { className?: string }) {
  const { t } = useTranslation(["logbook", "common"]);
  const dispatch = useDispatch();
  const { progress, report } = useSelector(logbookSlice.selectSlice);

  if (progress) {
    const { job, done, total } = progress;
    return (
      <Card className={cn("flex-row items-center gap-2 py-2 pr-0", className)}>
        <View
          role="progressbar"
          aria-valuenow={done}
          aria-valuemax={total}
          className="flex-1 gap-2"
        >
          <Text tabular variant="strong">
            {t(`transfer.${job}`, { done: Math.min(done + 1, total), total })}
          </Text>
          <View className="h-1.5 overflow-hidden rounded-full bg-raised">
            <View className="h-full bg-accent" style={{ width: `${(100 * done) / total}%` }} />
          </View>
        </View>
        <Button
          variant="quiet"
          label={t("common:cancel")}
          onPress={() => dispatch(transferCancelled())}
        />
      </Card>
    );
  }
  if (!report) return null;

  const { imported, duplicates, refused } = report;
  const counts = [
    imported > 0 && t("transfer.imported", { number: imported }),
    duplicates > 0 && t("transfer.duplicates", { number: duplicates }),
    refused.length > 0 && t("transfer.refused", { number: refused.length }),
  ];
  const causes = refused
    .slice(0, MOST_REFUSALS_LISTED)
    .map(({ name, cause }) => `${name}: ${t(`refusal.${cause}`)}`);
  return (
    <Banner
      tone={refused.length > 0 ? "warning" : "good"}
      title={counts.filter(Boolean).join("\n")}
      text={causes.join("\n")}
      className={className}
      testID={logbookIds.transfer}
    >
      <Button
        variant="secondary"
        label={t("common:dismiss")}
        testID={logbookIds.dismissTransfer}
        onPress={() => dispatch(transferEnded(null))}
      />
    </Banner>
  );
}
