import { cellName } from "@packages/domain/map/cell";
import { mapStyleSchema } from "@packages/domain/map/styles";
import { useNavigation } from "@react-navigation/native";
import Download from "lucide-react-native/icons/download";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions, View } from "react-native";

import { mapsIds } from "@/testIds/maps";
import { cn } from "@/theme/cn";
import { Banner } from "../common/Banner";
import { Button } from "../common/Button";
import { Page } from "../common/Page";
import { Row } from "../common/Row";
import { Section } from "../common/Section";
import { Segmented } from "../common/Segmented";
import { Text } from "../common/Text";
import { CellCard } from "./CellCard";
import { CellMap } from "./CellMap";
import { megabytes } from "./megabytes";
import { useMaps } from "./useMaps";

export function MapsPage() {
  const { t } = useTranslation(["maps", "common", "airspace"]);
  const navigation = useNavigation();
  const { width, height } = useWindowDimensions();
  const maps = useMaps();

  return (
    <Page tab scroll={false} title={t("common:tab.maps")}>
      <View className={cn("flex-1", width > height && "flex-row")}>
        <View className="flex-[2]">
          <CellMap
            offline={maps.offline}
            style={maps.style}
            chosen={maps.chosen}
            onPress={maps.toggle}
          />
        </View>
        <View className="flex-[3]">
          <ScrollView contentContainerClassName="gap-4 p-4">
            {maps.hasTiles ? (
              <Segmented
                choices={mapStyleSchema.options}
                value={maps.style}
                labelOf={(style) => t(`style.${style}`)}
                onChange={maps.setStyle}
                testID={mapsIds.style}
              />
            ) : (
              <Banner title={t("noToken")} text={t("noTokenHint")} testID={mapsIds.noToken} />
            )}
            {maps.missingBytes > 0 ? (
              <Button
                icon={Download}
                label={t("download", { size: megabytes(maps.missingBytes) })}
                testID={mapsIds.download}
                onPress={maps.download}
              />
            ) : (
              maps.hasTiles && <Text variant="caption">{t("choose")}</Text>
            )}
            <Section title={t("offline")}>
              {maps.offline.map((cell) => (
                <CellCard key={cellName(cell)} cell={cell} style={maps.style} />
              ))}
              <Button
                variant="secondary"
                label={t("importSrtm")}
                testID={mapsIds.importSrtm}
                onPress={maps.importSrtm}
              />
            </Section>
            <Row
              icon={ShieldAlert}
              title={t("airspace:title")}
              testID={mapsIds.airspace}
              onPress={() => navigation.navigate("AirspaceSettings")}
            />
          </ScrollView>
        </View>
      </View>
    </Page>
  );
}
