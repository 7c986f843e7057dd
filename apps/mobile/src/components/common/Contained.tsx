import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "./Button";
import { EmptyState } from "./EmptyState";

function Crashed({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-1 bg-ground">
      <EmptyState icon={TriangleAlert} title={t("error.crashed")}>
        <Button variant="secondary" label={t("retry")} onPress={resetErrorBoundary} />
      </EmptyState>
    </View>
  );
}

/** Keeps a screen's fault to that screen. Uncaught, it would close the app and end the recording. */
export function Contained({ children }: { children: ReactNode }) {
  return <ErrorBoundary FallbackComponent={Crashed}>{children}</ErrorBoundary>;
}
