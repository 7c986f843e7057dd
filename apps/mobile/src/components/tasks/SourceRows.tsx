import type { PickedFile } from "@packages/platform/files";
import FileUp from "lucide-react-native/icons/file-up";
import QrCode from "lucide-react-native/icons/qr-code";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { files } from "@/platform/files";
import { taskIds } from "@/testIds/tasks";
import { Row } from "../common/Row";
import { ScanSheet } from "./ScanSheet";

type Props = { onScanned: (text: string) => void; onPicked: (file: PickedFile) => void };

export function SourceRows({ onScanned, onPicked }: Props) {
  const { t } = useTranslation("tasks");
  const [scanning, setScanning] = useState(false);
  return (
    <View className="gap-2">
      <Row
        icon={QrCode}
        title={t("import.scan")}
        testID={taskIds.scan}
        onPress={() => setScanning(true)}
      />
      <Row
        icon={FileUp}
        title={t("import.file")}
        testID={taskIds.pickFile}
        onPress={() => files.pick().then(([file]) => file && onPicked(file))}
      />
      {scanning && <ScanSheet onScanned={onScanned} onClose={() => setScanning(false)} />}
    </View>
  );
}
