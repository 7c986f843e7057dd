import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { guideIds } from "@/testIds/competitions";
import { PAGE_COLUMN } from "../common/Page";
import { Row } from "../common/Row";
import { GUIDE_LISTS } from "../guide/GuidePage";

export function GuideList() {
  const { t } = useTranslation("competitions");
  const navigation = useNavigation();
  return (
    <ScrollView contentContainerClassName={`${PAGE_COLUMN} gap-2`}>
      {GUIDE_LISTS.map(({ list, icon }) => (
        <Row
          key={list}
          icon={icon}
          title={t(`guide.${list}`)}
          detail={t(`guide.about.${list}`)}
          testID={guideIds.list(list)}
          onPress={() => navigation.navigate("Guide", { list })}
        />
      ))}
    </ScrollView>
  );
}
