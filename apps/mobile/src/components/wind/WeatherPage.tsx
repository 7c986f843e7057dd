import { useNavigation } from "@react-navigation/native";
import Bell from "lucide-react-native/icons/bell";
import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { windIds } from "@/testIds/wind";
import { AirspaceList } from "../airspace/AirspaceList";
import { IconButton } from "../common/IconButton";
import { Page } from "../common/Page";
import { Segmented } from "../common/Segmented";
import { usePilotPosition } from "./usePilotPosition";
import { WindList } from "./WindList";
import { WindMap } from "./WindMap";

const TABS = ["list", "map", "airspace"] as const;

export function WeatherPage() {
  const { t } = useTranslation(["wind", "common"]);
  const navigation = useNavigation();
  const pilot = usePilotPosition();
  const [tab, setTab] = useState<(typeof TABS)[number]>("list");
  const [search, setSearch] = useState<string | null>(null);

  // Held sideways, the tabs join the header and leave the height to the list or the map.
  const { width, height } = useWindowDimensions();
  const sideways = width > height;
  const tabs = (
    <Segmented
      choices={TABS}
      value={tab}
      onChange={setTab}
      labelOf={(choice) => t(`tab.${choice}`)}
      testID={windIds.tabs}
    />
  );

  const actions = (
    <>
      {tab === "list" && (
        <IconButton
          icon={search === null ? Search : X}
          label={t(search === null ? "common:search" : "common:close")}
          testID={windIds.openSearch}
          onPress={() => setSearch(search === null ? "" : null)}
        />
      )}
      {tab !== "airspace" && (
        <IconButton
          icon={Bell}
          label={t("warning.title")}
          testID={windIds.openWarning}
          onPress={() => navigation.navigate("WindSettings")}
        />
      )}
      {sideways && <View className="shrink pr-2">{tabs}</View>}
    </>
  );

  return (
    <Page title={t("title")} scroll={false} actions={actions}>
      {!sideways && <View className="w-full max-w-2xl self-center px-4">{tabs}</View>}
      {tab === "list" && <WindList {...pilot} search={search} onSearch={setSearch} />}
      {tab === "map" && <WindMap position={pilot.position} />}
      {tab === "airspace" && <AirspaceList />}
    </Page>
  );
}
