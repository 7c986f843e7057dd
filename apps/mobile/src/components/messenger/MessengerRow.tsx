import { publishedAs } from "@packages/domain/competition/taskCopy";
import { useNavigation } from "@react-navigation/native";
import MessageSquare from "lucide-react-native/icons/message-square";
import { useTranslation } from "react-i18next";

import { useAppSelector } from "@/store/hooks";
import { competitionIds } from "@/testIds/competitions";
import { Row } from "../common/Row";
import { useCompetitions } from "../competitions/useCompetitions";
import { useLastMessage } from "./useLastMessage";

/** For the flight menu: opens the messenger of the task being flown, else of the newest competition. */
export function MessengerRow({ onOpen }: { onOpen: () => void }) {
  const { t } = useTranslation("competitions");
  const navigation = useNavigation();
  const flown = useAppSelector((state) => state.recording.tracker.course.progress?.task);
  const { account, data: all } = useCompetitions();
  const competition =
    all?.find(({ tasks }) => flown && publishedAs(tasks, flown, Date.now())) ?? all?.[0];
  const lastMessage = useLastMessage(account?.user.id, competition);
  if (!competition) return null;
  return (
    <Row
      icon={MessageSquare}
      title={t("messenger.title")}
      detail={lastMessage ?? competition.name}
      trailing={null}
      testID={competitionIds.messenger}
      onPress={() => {
        onOpen();
        navigation.navigate("Messenger", { competitionId: competition.id });
      }}
    />
  );
}
