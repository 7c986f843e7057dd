import { useState } from "react";
import { useTranslation } from "react-i18next";

import { accountApi } from "@/api/accountApi";
import { useServerCall } from "@/hooks/useServerCall";
import { liveIds as ids } from "@/testIds/live";
import { FaultBanner } from "../account/FaultBanner";
import { useAccount } from "../account/useAccount";
import { Button } from "../common/Button";
import { CancelOr } from "../common/CancelOr";
import { Page } from "../common/Page";
import { Sheet } from "../common/Sheet";
import { Text } from "../common/Text";
import { LiveControls } from "./LiveControls";

function RenewSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(["live", "common"]);
  const { changeUser } = useAccount();
  const { run, busy, fault } = useServerCall();

  async function renew() {
    const { privateToken } = await accountApi.renewLink();
    changeUser({ privateToken });
    onClose();
  }

  const footer = (
    <CancelOr
      onCancel={onClose}
      label={t("link.renew")}
      busy={busy}
      onPress={() => run(renew)}
      testID={ids.confirmRenew}
    />
  );
  return (
    <Sheet title={t("link.renew")} footer={footer}>
      <FaultBanner fault={fault} />
      <Text>{t("link.renewHint")}</Text>
    </Sheet>
  );
}

export function LiveSettingsPage() {
  const { t } = useTranslation("live");
  const [renewing, setRenewing] = useState(false);
  return (
    <Page title={t("title")}>
      <LiveControls>
        <Button
          variant="quiet"
          label={t("link.renew")}
          onPress={() => setRenewing(true)}
          testID={ids.renew}
        />
      </LiveControls>
      {renewing && <RenewSheet onClose={() => setRenewing(false)} />}
    </Page>
  );
}
