import { type HazardKind, hazardKindSchema } from "@packages/domain/hazards/hazardFile";
import { MINUTE_MS } from "@packages/domain/time/durations";
import CloudDownload from "lucide-react-native/icons/cloud-download";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { joined } from "@/format/joined";
import { useFormat } from "@/hooks/useFormat";
import { useLoaded } from "@/hooks/useLoaded";
import { useNow } from "@/hooks/useNow";
import { usePreference } from "@/hooks/usePreference";
import { HAZARD_FILES, hazardFileRepository } from "@/repositories/hazardFileRepository";
import {
  showThermalsPreference,
  warnInOpenAirPreference,
  zoneColoringPreference,
} from "@/store/maps/mapsPreferences";
import { airspaceIds } from "@/testIds/maps";
import { ZONE_COLORINGS } from "@/theme/airspace";
import { Button } from "../common/Button";
import { DeleteButton } from "../common/DeleteButton";
import { Page } from "../common/Page";
import { Row } from "../common/Row";
import { Section } from "../common/Section";
import { Segmented } from "../common/Segmented";
import { SwitchRow } from "../common/SwitchRow";
import { ImportReport } from "./ImportReport";
import { PasteSheet } from "./PasteSheet";
import { UnplacedNotices } from "./UnplacedNotices";
import { useHazardImport } from "./useHazardImport";

const PLACE_FORMATS = "CSV, GeoJSON, KML";
const FORMATS: Partial<Record<HazardKind, string>> = {
  obstacles: PLACE_FORMATS,
  hotspots: PLACE_FORMATS,
};

export function AirspaceSettingsPage() {
  const { t } = useTranslation(["airspace", "common"]);
  const format = useFormat();
  const now = useNow(MINUTE_MS);
  const { data: stored = [] } = useLoaded(hazardFileRepository.list, HAZARD_FILES);
  const { busy, outcomesOf, fetchFromServer, pick, paste, remove } = useHazardImport();
  const [pasting, setPasting] = useState(false);
  const [coloring, setColoring] = usePreference(zoneColoringPreference);
  const [warnInOpenAir, setWarnInOpenAir] = usePreference(warnInOpenAirPreference);
  const [showThermals, setShowThermals] = usePreference(showThermalsPreference);

  return (
    <Page title={t("title")}>
      <Button
        icon={CloudDownload}
        label={t("fromServer")}
        busy={busy === "server"}
        testID={airspaceIds.fromServer}
        onPress={fetchFromServer}
      />
      <ImportReport outcomes={outcomesOf("server")} />
      {hazardKindSchema.options.map((kind) => (
        <Section key={kind} title={t(`kind.${kind}`)}>
          {stored
            .filter((file) => file.kind === kind)
            .map((file) => (
              <Row
                key={file.origin + file.name}
                testID={airspaceIds.file}
                title={file.name}
                detail={t("fileDetail", {
                  entries: file.entries,
                  age: format.age(now - file.datedAt),
                })}
                trailing={<DeleteButton className="max-w-[50%]" onDelete={() => remove(file)} />}
              />
            ))}
          {kind === "notices" && <UnplacedNotices now={now} />}
          <View className="flex-row gap-3">
            <Button
              variant="secondary"
              className="flex-1"
              label={joined(t("common:import"), FORMATS[kind])}
              busy={busy === kind}
              testID={airspaceIds.import(kind)}
              onPress={() => pick(kind)}
            />
            {kind === "notices" && (
              <Button
                variant="secondary"
                className="flex-1"
                label={t("paste")}
                testID={airspaceIds.paste}
                onPress={() => setPasting(true)}
              />
            )}
          </View>
          <ImportReport outcomes={outcomesOf(kind)} />
        </Section>
      ))}
      <Section title={t("display")}>
        <Segmented
          choices={ZONE_COLORINGS}
          value={coloring}
          labelOf={(choice) => t(`colorBy.${choice}`)}
          onChange={setColoring}
          testID={airspaceIds.colorBy}
        />
        <SwitchRow title={t("warnInOpenAir")} value={warnInOpenAir} onChange={setWarnInOpenAir} />
        <SwitchRow title={t("showThermals")} value={showThermals} onChange={setShowThermals} />
      </Section>
      {pasting && (
        <PasteSheet
          onSave={paste}
          onClose={() => setPasting(false)}
          refusal={<ImportReport outcomes={outcomesOf("notices")} />}
        />
      )}
    </Page>
  );
}
