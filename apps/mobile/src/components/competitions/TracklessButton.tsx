import { useState } from "react";
import { useTranslation } from "react-i18next";

import { competitionIds as ids } from "@/testIds/competitions";
import { Button } from "../common/Button";
import { CancelOr } from "../common/CancelOr";
import { Sheet } from "../common/Sheet";
import { Text } from "../common/Text";

/** It asks first, since the entry changes everyone's points and cannot be taken back. */
export function TracklessButton({ busy, onEnter }: { busy?: boolean; onEnter: () => void }) {
  const { t } = useTranslation(["competitions", "common"]);
  const [asking, setAsking] = useState(false);
  const close = () => setAsking(false);

  function enter(): void {
    close();
    onEnter();
  }

  return (
    <>
      <Button
        variant="secondary"
        label={t("results.trackless")}
        disabled={busy}
        onPress={() => setAsking(true)}
        testID={ids.trackless}
      />
      {asking && (
        <Sheet
          title={t("results.trackless")}
          onClose={close}
          footer={
            <CancelOr
              label={t("common:continue")}
              onCancel={close}
              onPress={enter}
              testID={ids.confirmTrackless}
            />
          }
        >
          <Text className="px-1">{t("results.tracklessHint")}</Text>
        </Sheet>
      )}
    </>
  );
}
