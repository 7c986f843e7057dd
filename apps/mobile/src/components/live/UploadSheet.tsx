import type { FlightId } from "@packages/domain/track/ids";
import { useTranslation } from "react-i18next";

import { Button } from "../common/Button";
import { Sheet } from "../common/Sheet";

type Props = { flightId: FlightId; onClose: () => void; onResume: () => void };

export function UploadSheet({ onClose }: Props) {
  const { t } = useTranslation();
  return (
    <Sheet title={t("done")} testID="upload.sheet">
      <Button label={t("skip")} testID="upload.skip" onPress={onClose} />
    </Sheet>
  );
}
