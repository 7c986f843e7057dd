import { useNavigation } from "@react-navigation/native";
import CirclePlay from "lucide-react-native/icons/circle-play";
import Footprints from "lucide-react-native/icons/footprints";
import Radio from "lucide-react-native/icons/radio";
import Repeat from "lucide-react-native/icons/repeat";
import Wind from "lucide-react-native/icons/wind";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { flyIds } from "@/testIds/fly";
import { Page } from "../common/Page";
import { Row } from "../common/Row";
import { Section } from "../common/Section";
import { ActiveTaskRow } from "../tasks/ActiveTaskRow";
import { FlyButton } from "./FlyButton";
import { flightScreenOf } from "./flightScreen";
import { PracticeSheet } from "./PracticeSheet";
import { BackgroundBanners, LocationBanner } from "./ReadinessBanners";
import { useFlyPage } from "./useFlyPage";

export function FlyPage() {
  const { t } = useTranslation(["fly", "common"]);
  const navigation = useNavigation();
  const { readiness, recheck, open, blocked, start } = useFlyPage();
  const [choosingPractice, setChoosingPractice] = useState(false);

  return (
    <Page tab title={t("common:tab.fly")}>
      <View className="gap-2">
        {readiness && <LocationBanner readiness={readiness} recheck={recheck} />}
        {open ? (
          <FlyButton
            title={t("backToCockpit")}
            hint={t(open.state === "armed" ? "armed" : "recording")}
            testID={flyIds.backToCockpit}
            onPress={() => navigation.navigate(flightScreenOf(open.kind))}
          />
        ) : (
          <FlyButton
            title={t("flight")}
            hint={t("flightHint")}
            disabled={blocked}
            testID={flyIds.flight}
            onPress={() => start("flight")}
          />
        )}
        <ActiveTaskRow />
      </View>
      <Section title={t("beforeLaunch")}>
        <Row
          icon={Wind}
          title={t("weather")}
          detail={t("weatherHint")}
          testID={flyIds.weather}
          onPress={() => navigation.navigate("Weather")}
        />
        <Row
          icon={Radio}
          title={t("liveMap")}
          detail={t("liveMapHint")}
          testID={flyIds.liveMap}
          onPress={() => navigation.navigate("PublicFlights")}
        />
      </Section>
      {!open && (
        <Section title={t("otherModes")}>
          <Row
            icon={CirclePlay}
            title={t("practice.title")}
            detail={t("practice.hint")}
            testID={flyIds.practice}
            onPress={() => setChoosingPractice(true)}
          />
          <Row
            icon={Footprints}
            title={t("hikefly")}
            detail={t("hikeflyHint")}
            disabled={blocked}
            testID={flyIds.hikefly}
            onPress={() => start("hikefly")}
          />
          <Row
            icon={Repeat}
            title={t("session")}
            detail={t("sessionHint")}
            disabled={blocked}
            testID={flyIds.session}
            onPress={() => start("session")}
          />
        </Section>
      )}
      {readiness && <BackgroundBanners readiness={readiness} recheck={recheck} />}
      {choosingPractice && <PracticeSheet onClose={() => setChoosingPractice(false)} />}
    </Page>
  );
}
