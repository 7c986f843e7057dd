import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { manualIds } from "@/testIds/manual";
import { Page } from "../common/Page";
import { Pending } from "../common/Pending";
import { Row } from "../common/Row";
import { useManual } from "./useManual";

export function ManualPage() {
  const { t } = useTranslation("settings");
  const navigation = useNavigation();
  const { data: chapters, error, reload } = useManual();

  return (
    <Page title={t("manual")}>
      {chapters ? (
        <View className="gap-2">
          {chapters.map(({ id, title }) => (
            <Row
              key={id}
              title={title}
              testID={manualIds.chapter(id)}
              onPress={() => navigation.navigate("ManualChapter", { id })}
            />
          ))}
        </View>
      ) : (
        <Pending error={error} reload={reload} />
      )}
    </Page>
  );
}
