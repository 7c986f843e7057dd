import type { UserId } from "@packages/domain/live/ids";
import type { Competition } from "@packages/types/competition";
import type { Message } from "@packages/types/messenger";
import { useNavigation } from "@react-navigation/native";
import dayjs from "dayjs";
import MapPin from "lucide-react-native/icons/map-pin";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useFormat } from "@/hooks/useFormat";
import { messageRepository, type Unsent } from "@/repositories/messageRepository";
import { isAlarming, messageText } from "@/store/competitions/messageText";
import { messengerIds as ids } from "@/testIds/competitions";
import { cn } from "@/theme/cn";
import { Badge } from "../common/Badge";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { DeleteButton } from "../common/DeleteButton";
import { Text } from "../common/Text";
import { DriverCard } from "./DriverCard";

type Props = { entry: Message | Unsent; competition: Competition; readerId: UserId };

export function MessageCard({ entry, competition, readerId }: Props) {
  const { t } = useTranslation("competitions");
  const navigation = useNavigation();
  const format = useFormat();
  const alarming = isAlarming(entry);
  const sent = "id" in entry ? entry : null;
  const refused = "refused" in entry && entry.refused;
  const own = !sent || sent.authorId === readerId;
  const text = entry.kind === "driverCard" ? entry.body : messageText(entry, competition, format);
  const when = (time: number) =>
    dayjs().isSame(time, "day") ? format.time(time) : format.dateTime(time);

  return (
    <Card
      testID={ids.message}
      className={cn("gap-1 py-3", own ? "ml-8" : "mr-8", alarming && "border-danger bg-dangerSoft")}
    >
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        {sent && <Text variant="strong">{sent.author}</Text>}
        {sent?.byOrganiser && <Badge label={t("organiser")} />}
        {alarming && <Badge accent label={t("messenger.urgent")} />}
        <Text variant="caption" className={cn(refused && "text-danger")}>
          {sent
            ? when(Date.parse(sent.sentAt))
            : t(refused ? "messenger.refused" : "messenger.waiting")}
        </Text>
      </View>
      {entry.kind === "driverCard" && <DriverCard {...entry.payload} />}
      {text ? <Text selectable>{text}</Text> : null}
      {sent?.kind === "location" && (
        <Button
          variant="secondary"
          icon={MapPin}
          label={t("messenger.showOnMap")}
          className="mt-1 self-start"
          testID={ids.showOnMap}
          onPress={() =>
            navigation.navigate("SharedLocation", {
              competitionId: competition.id,
              messageId: String(sent.id),
            })
          }
        />
      )}
      {refused && <DeleteButton onDelete={() => messageRepository.removeDraft(entry.draftId)} />}
    </Card>
  );
}
