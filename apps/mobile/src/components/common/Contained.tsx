import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { type ReactNode, useEffect } from "react";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDispatch } from "react-redux";

import { useAppSelector } from "@/store/hooks";
import { endRequested } from "@/store/recording/recordingSlice";
import { commonIds } from "@/testIds/common";
import { useHold } from "../cockpit/useHold";
import { Button } from "./Button";
import { EmptyState } from "./EmptyState";

function Crashed({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation(["common", "cockpit"]);
  const dispatch = useDispatch();
  const recording = useAppSelector((state) => state.recording.flight !== null);
  const { holding, pressable } = useHold(() => dispatch(endRequested()));
  return (
    <View className="flex-1 bg-ground">
      <EmptyState icon={TriangleAlert} title={t("error.crashed")}>
        <Button large label={t("retry")} onPress={resetErrorBoundary} testID={commonIds.retry} />
        {recording && (
          <Button
            large
            variant="danger"
            label={t(holding ? "cockpit:holding" : "cockpit:menu.end")}
            onPress={pressable.onPress}
            hold={pressable}
          />
        )}
      </EmptyState>
    </View>
  );
}

/** Keeps a screen's fault to that screen. Uncaught, it would blank the whole app. */
export function Contained({ children }: { children: ReactNode }) {
  return <ErrorBoundary FallbackComponent={Crashed}>{children}</ErrorBoundary>;
}

const OVERLAY_RETRY_MS = 5000;

function Hidden({ resetErrorBoundary }: FallbackProps) {
  useEffect(() => {
    const retry = setTimeout(resetErrorBoundary, OVERLAY_RETRY_MS);
    return () => clearTimeout(retry);
  }, [resetErrorBoundary]);
  return null;
}

/** For what lies over the screens: on a fault it leaves them in view, and is tried again. */
export function ContainedOverlay({ children }: { children: ReactNode }) {
  return <ErrorBoundary FallbackComponent={Hidden}>{children}</ErrorBoundary>;
}
