import { useTranslation } from "react-i18next";

import { notifications } from "@/platform/notifications";
import { system } from "@/platform/system";
import { flyIds } from "@/testIds/fly";
import { Banner } from "../common/Banner";
import { Button } from "../common/Button";
import type { Readiness } from "./useReadiness";

type Props = { readiness: Readiness; recheck: () => void };

/** What stands in the way of a good track. */
export function LocationBanner({ readiness: { access }, recheck }: Props) {
  const { t } = useTranslation(["fly", "common"]);
  if (access === "granted" || access === "unasked") return null;

  const openSettings = access === "off" ? system.openLocationSettings : system.openAppSettings;
  return (
    <Banner
      tone={access === "approximate" ? "warning" : "danger"}
      title={t(`check.${access}`)}
      text={t(openSettings ? `check.${access}Hint` : "check.deniedInBrowser")}
      testID={flyIds.check(access)}
    >
      <Button
        variant="secondary"
        label={t(openSettings ? "common:openSettings" : "common:retry")}
        onPress={openSettings ?? recheck}
      />
    </Banner>
  );
}

/** What could go wrong once the screen is off. */
export function BackgroundBanners({ readiness, recheck }: Props) {
  const { t } = useTranslation(["fly", "common"]);
  const { notificationPermission, batteryRestricted } = readiness;
  const canAsk = notificationPermission === "unasked";
  const remedy = canAsk
    ? () => notifications.requestPermission().then(recheck)
    : system.openAppSettings;

  return (
    <>
      {batteryRestricted && system.openBatterySettings && (
        <Banner
          tone="warning"
          title={t("check.battery")}
          text={t("check.batteryHint")}
          testID={flyIds.check("battery")}
        >
          <Button
            variant="secondary"
            label={t("common:openSettings")}
            onPress={system.openBatterySettings}
          />
        </Banner>
      )}
      {notificationPermission !== "granted" && (
        <Banner
          title={t("check.notifications")}
          text={t("check.notificationsHint")}
          testID={flyIds.check("notifications")}
        >
          {remedy && (
            <Button
              variant="secondary"
              label={t(canAsk ? "check.allow" : "common:openSettings")}
              onPress={remedy}
            />
          )}
        </Banner>
      )}
    </>
  );
}
