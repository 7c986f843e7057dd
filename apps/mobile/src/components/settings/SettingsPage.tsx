import { LANGUAGE_NAMES } from "@packages/i18n/languageNames";
import { useNavigation } from "@react-navigation/native";
import Constants from "expo-constants";
import Bluetooth from "lucide-react-native/icons/bluetooth";
import BookOpen from "lucide-react-native/icons/book-open";
import ChartSpline from "lucide-react-native/icons/chart-spline";
import Languages from "lucide-react-native/icons/languages";
import LayoutDashboard from "lucide-react-native/icons/layout-dashboard";
import Palette from "lucide-react-native/icons/palette";
import Radio from "lucide-react-native/icons/radio";
import Server from "lucide-react-native/icons/server";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import Sun from "lucide-react-native/icons/sun";
import User from "lucide-react-native/icons/user";
import Volume from "lucide-react-native/icons/volume-2";
import Wind from "lucide-react-native/icons/wind";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { usePreference } from "@/hooks/usePreference";
import { useAppSelector } from "@/store/hooks";
import {
  languagePreference,
  THEME_CHOICES,
  themePreference,
} from "@/store/preferences/appPreferences";
import { screenOnPreference } from "@/store/recording/recordingPreferences";
import { selectServerUrl } from "@/store/server";
import { settingsIds } from "@/testIds/settings";
import { Page } from "../common/Page";
import { Row } from "../common/Row";
import { Section } from "../common/Section";
import { Segmented } from "../common/Segmented";
import { SwitchRow } from "../common/SwitchRow";
import { Text } from "../common/Text";
import { PilotChoices } from "./PilotChoices";
import { ServerSheet } from "./ServerSheet";
import { UnitChoices } from "./UnitChoices";

const LINKS = {
  layout: { route: "LayoutEditor", icon: LayoutDashboard },
  appearance: { route: "Appearance", icon: Palette },
  varioSound: { route: "VarioSound", icon: Volume },
  polar: { route: "Polar", icon: ChartSpline },
  windWarning: { route: "WindSettings", icon: Wind },
  airspace: { route: "AirspaceSettings", icon: ShieldAlert },
  devices: { route: "Devices", icon: Bluetooth },
  account: { route: "Account", icon: User },
  live: { route: "LiveSettings", icon: Radio },
  language: { route: "Language", icon: Languages },
  manual: { route: "Manual", icon: BookOpen },
} as const;

const IN_FLIGHT = [
  "layout",
  "appearance",
  "varioSound",
  "polar",
  "windWarning",
  "airspace",
  "devices",
] as const;

function Link({ to, detail }: { to: keyof typeof LINKS; detail?: string }) {
  const { t } = useTranslation(["settings", "airspace"]);
  const navigation = useNavigation();
  const { route, icon } = LINKS[to];
  return (
    <Row
      icon={icon}
      title={t(to === "airspace" ? "airspace:title" : to)}
      detail={detail}
      testID={settingsIds.row(to)}
      onPress={() => navigation.navigate(route)}
    />
  );
}

export function SettingsPage() {
  const { t } = useTranslation(["settings", "common"]);
  const [theme, setTheme] = usePreference(themePreference);
  const [screenOn, setScreenOn] = usePreference(screenOnPreference);
  const [language] = usePreference(languagePreference);
  const serverUrl = useAppSelector(selectServerUrl);
  const [editingServer, setEditingServer] = useState(false);

  return (
    <Page tab title={t("common:tab.settings")}>
      <Section title={t("inFlight")}>
        {IN_FLIGHT.map((name) => (
          <Link key={name} to={name} />
        ))}
        <SwitchRow
          icon={Sun}
          title={t("screenOn")}
          detail={t("screenOnHint")}
          value={screenOn}
          onChange={setScreenOn}
        />
      </Section>
      <UnitChoices />
      <PilotChoices />
      <Section title={t("sharing")}>
        <Link to="account" />
        <Link to="live" />
        <Row
          icon={Server}
          title={t("server")}
          detail={serverUrl || t("serverNone")}
          testID={settingsIds.row("server")}
          onPress={() => setEditingServer(true)}
        />
      </Section>
      <Section title={t("app")}>
        <Segmented
          choices={THEME_CHOICES}
          value={theme}
          labelOf={(choice) => t(`theme.${choice}`)}
          onChange={setTheme}
          testID={settingsIds.theme}
        />
        <Link to="language" detail={language ? LANGUAGE_NAMES[language] : t("phoneLanguage")} />
        <Link to="manual" />
      </Section>
      <Text variant="caption" className="text-center">
        {t("version", { version: Constants.expoConfig?.version })}
      </Text>
      {editingServer && <ServerSheet onClose={() => setEditingServer(false)} />}
    </Page>
  );
}
