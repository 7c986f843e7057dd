import CloudOff from "lucide-react-native/icons/cloud-off";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { connectionFault } from "@/api/connectionFault";
import { useColors } from "@/theme/theme";
import { Button } from "./Button";
import { EmptyState } from "./EmptyState";

/** Stands in for data that is loading or failed to load; takes what `useLoaded` gives. */
export function Pending({ error, reload }: { error?: unknown; reload?: () => void }) {
  const { t } = useTranslation();
  const colors = useColors();
  if (!error) {
    return (
      <View className="grow items-center justify-center p-8">
        <ActivityIndicator aria-label={t("loading")} size="large" color={colors.accent} />
      </View>
    );
  }
  const fault = connectionFault(error);
  return (
    <EmptyState icon={fault ? CloudOff : TriangleAlert} title={t(`error.${fault ?? "load"}`)}>
      {reload && <Button variant="secondary" label={t("retry")} onPress={reload} />}
    </EmptyState>
  );
}
