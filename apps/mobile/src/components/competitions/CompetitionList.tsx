import { useNavigation } from "@react-navigation/native";
import Plus from "lucide-react-native/icons/plus";
import Trophy from "lucide-react-native/icons/trophy";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useDispatch } from "react-redux";

import { competitionsWanted } from "@/store/competitions/messengerSlice";
import { competitionIds as ids } from "@/testIds/competitions";
import { Button } from "../common/Button";
import { EmptyState } from "../common/EmptyState";
import { PAGE_COLUMN } from "../common/Page";
import { Pending } from "../common/Pending";
import { Row } from "../common/Row";
import { SignInFirst } from "./SignInFirst";
import { useCompetitions } from "./useCompetitions";

export function CompetitionList() {
  const { t } = useTranslation("competitions");
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { account, data: competitions, ...loading } = useCompetitions();
  useEffect(() => void dispatch(competitionsWanted()), [dispatch]);
  if (!account) return <SignInFirst />;
  if (!competitions) return <Pending {...loading} />;

  return (
    <ScrollView contentContainerClassName={`${PAGE_COLUMN} gap-2`}>
      <View className="mb-2 flex-row gap-3">
        <Button
          variant="secondary"
          icon={Plus}
          label={t("create")}
          className="flex-1"
          testID={ids.create}
          onPress={() => navigation.navigate("CreateCompetition")}
        />
        <Button
          label={t("join")}
          className="flex-1"
          testID={ids.join}
          onPress={() => navigation.navigate("JoinCompetition")}
        />
      </View>
      {competitions.length === 0 && (
        <EmptyState icon={Trophy} title={t("empty")} text={t("emptyHint")} />
      )}
      {competitions.map(({ id, name, tasks }) => (
        <Row
          key={id}
          icon={Trophy}
          title={name}
          detail={tasks[0]?.name ?? t("noTasks")}
          testID={ids.row}
          onPress={() => navigation.navigate("Competition", { competitionId: id })}
        />
      ))}
    </ScrollView>
  );
}
