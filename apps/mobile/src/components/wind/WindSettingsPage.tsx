import { GUST_WATCH_RADIUS_M } from "@packages/domain/wind/gustWatch";
import { useTranslation } from "react-i18next";

import { stationDistance, windSpeed } from "@/format/windWording";
import { useFormat } from "@/hooks/useFormat";
import { usePreference } from "@/hooks/usePreference";
import { useAppSelector } from "@/store/hooks";
import { selectServerUrl } from "@/store/server";
import { gustLimitKmhPreference, gustWarningPreference } from "@/store/wind/windPreferences";
import { windIds } from "@/testIds/wind";
import { Banner } from "../common/Banner";
import { Page } from "../common/Page";
import { SliderRow } from "../common/SliderRow";
import { SwitchRow } from "../common/SwitchRow";

const LIMIT_RANGE_KMH = { min: 10, max: 70, step: 1 };

export function WindSettingsPage() {
  const { t } = useTranslation(["wind", "common"]);
  const format = useFormat();
  const hasServer = useAppSelector(selectServerUrl) !== "";
  const [enabled, setEnabled] = usePreference(gustWarningPreference);
  const [limitKmh, setLimitKmh] = usePreference(gustLimitKmhPreference);

  return (
    <Page title={t("warning.title")}>
      {!hasServer && <Banner tone="warning" text={t("common:error.noServer")} />}
      <SwitchRow
        title={t("warning.enable")}
        detail={t("warning.about", { distance: stationDistance(format, GUST_WATCH_RADIUS_M) })}
        value={enabled}
        onChange={setEnabled}
        testID={windIds.warning}
      />
      <SliderRow
        {...LIMIT_RANGE_KMH}
        title={t("warning.limit")}
        shown={windSpeed(format, limitKmh).text}
        value={limitKmh}
        onChange={setLimitKmh}
      />
    </Page>
  );
}
