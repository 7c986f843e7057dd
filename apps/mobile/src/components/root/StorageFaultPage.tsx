import DatabaseZap from "lucide-react-native/icons/database-zap";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { EmptyState } from "../common/EmptyState";
import type { StorageFault } from "./useStartup";

export function StorageFaultPage({ fault }: { fault: StorageFault }) {
  const { t } = useTranslation();
  const wording = {
    otherTab: { title: t("storage.otherTab"), text: t("storage.otherTabHint") },
    failed: { title: t("storage.failed"), text: t("storage.failedHint") },
    newer: { title: t("storage.failed"), text: t("storage.newer") },
  };
  return (
    <View className="flex-1 bg-ground">
      <EmptyState icon={DatabaseZap} {...wording[fault]} />
    </View>
  );
}
