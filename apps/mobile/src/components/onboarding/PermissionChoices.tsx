import Bluetooth from "lucide-react-native/icons/bluetooth";
import MapPin from "lucide-react-native/icons/map-pin";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useLoaded } from "@/hooks/useLoaded";
import { requestBluetoothPermission } from "@/platform/bluetoothPermission";
import { location } from "@/platform/location";
import { onboardingIds } from "@/testIds/onboarding";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { Row, type RowProps } from "../common/Row";

type AskProps = Pick<RowProps, "icon" | "title" | "detail" | "testID"> & {
  granted: boolean;
  onAsk: () => void;
};

function Ask({ granted, onAsk, testID, ...row }: AskProps) {
  const { t } = useTranslation("onboarding");
  return (
    <Card className="gap-3">
      <Row {...row} className="border-0 px-0 py-0" />
      <Button
        variant="secondary"
        label={t(granted ? "allowed" : "allow")}
        disabled={granted}
        onPress={onAsk}
        testID={testID}
      />
    </Card>
  );
}

export function PermissionChoices() {
  const { t } = useTranslation("onboarding");
  const access = useLoaded(location.access);
  const [bluetoothGranted, setBluetoothGranted] = useState(false);

  return (
    <>
      <Ask
        icon={MapPin}
        title={t("location")}
        detail={t("locationWhy")}
        granted={access.data === "granted"}
        onAsk={() => location.requestAccess().then(access.reload)}
        testID={onboardingIds.location}
      />
      {requestBluetoothPermission && (
        <Ask
          icon={Bluetooth}
          title={t("bluetooth")}
          detail={t("bluetoothWhy")}
          granted={bluetoothGranted}
          onAsk={() => requestBluetoothPermission?.().then(setBluetoothGranted)}
          testID={onboardingIds.bluetooth}
        />
      )}
    </>
  );
}
