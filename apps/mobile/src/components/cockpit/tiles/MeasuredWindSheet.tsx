import { measuredWindCsv, measuredWinds } from "@packages/domain/layout/measuredWindCsv";
import { runInSlices } from "@packages/domain/time/slices";
import type { Flight } from "@packages/domain/track/flight";
import dayjs from "dayjs";
import Share from "lucide-react-native/icons/share";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "@/hooks/useFormat";
import { useLoaded } from "@/hooks/useLoaded";
import { useNotice } from "@/hooks/useNotice";
import { files } from "@/platform/files";
import { pauseForScreen } from "@/platform/pauseForScreen";
import { flightRepository } from "@/repositories/flightRepository";
import { cockpitIds } from "@/testIds/cockpit";
import { Banner } from "../../common/Banner";
import { Button } from "../../common/Button";
import { Row } from "../../common/Row";
import { Sheet } from "../../common/Sheet";
import { Text } from "../../common/Text";

const CIRCLES_LISTED = 12;

export function MeasuredWindSheet({ flight, onClose }: { flight: Flight; onClose: () => void }) {
  const { t } = useTranslation(["cockpit", "common"]);
  const format = useFormat();
  const notice = useNotice();
  const { id, kind, startedAt } = flight;
  const { data: circles, error } = useLoaded(
    useCallback(
      async () =>
        runInSlices(measuredWinds(await flightRepository.samplesOf(id), kind), pauseForScreen),
      [id, kind],
    ),
  );

  function share() {
    const name = `wind-${dayjs(startedAt).format("YYYY-MM-DD-HHmm")}.csv`;
    files
      .share({ name, mimeType: "text/csv", content: measuredWindCsv(circles ?? []) })
      .catch(() => notice(t("common:error.save")));
  }

  return (
    <Sheet
      title={t("tile.measuredWind.name")}
      onClose={onClose}
      footer={
        <Button
          large
          icon={Share}
          label={t("exportCsv")}
          busy={!circles && !error}
          disabled={!circles?.length}
          onPress={share}
          className="flex-1"
          testID={cockpitIds.exportWind}
        />
      }
    >
      {error ? <Banner tone="danger" text={t("common:error.load")} /> : null}
      {circles?.length === 0 && <Text>{t("noCircles")}</Text>}
      {circles
        ?.slice(-CIRCLES_LISTED)
        .reverse()
        .map(({ point, speedMs, fromDeg, quality }) => (
          <Row
            key={point.t}
            title={`${format.speed(speedMs).text} ${format.compassPoint(fromDeg)}`}
            detail={`${format.time(point.t, { seconds: true })} · ${t("quality", { percent: Math.round(100 * quality) })}`}
          />
        ))}
    </Sheet>
  );
}
