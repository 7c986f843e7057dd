import { CameraView } from "expo-camera";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { useLoaded } from "@/hooks/useLoaded";
import { qrScanner } from "@/platform/qrScanner";
import { system } from "@/platform/system";
import { Banner } from "../common/Banner";
import { Button } from "../common/Button";
import { Sheet } from "../common/Sheet";

type Props = { onScanned: (text: string) => void; onClose: () => void };

export function ScanSheet({ onScanned, onClose }: Props) {
  const { t } = useTranslation(["tasks", "common"]);
  const { height } = useWindowDimensions();
  const { data: access, error } = useLoaded(qrScanner.open);
  const [broken, setBroken] = useState(false);
  // The camera reports a code again for every frame until the sheet is gone.
  const done = useRef(false);
  const unavailable = broken || Boolean(error) || (access !== undefined && access !== "granted");

  return (
    <Sheet title={t("import.scan")} onClose={onClose}>
      {unavailable ? (
        <Banner tone="warning" text={t("import.noCamera")}>
          {system.openAppSettings && (
            <Button label={t("common:openSettings")} onPress={system.openAppSettings} />
          )}
        </Banner>
      ) : (
        <View className="overflow-hidden rounded-2xl bg-outline" style={{ height: height * 0.6 }}>
          {access && (
            <CameraView
              style={{ flex: 1 }}
              facing="back"
              barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
              onMountError={() => setBroken(true)}
              onBarcodeScanned={({ data }) => {
                if (done.current) return;
                done.current = true;
                onClose();
                onScanned(data);
              }}
            />
          )}
        </View>
      )}
    </Sheet>
  );
}
