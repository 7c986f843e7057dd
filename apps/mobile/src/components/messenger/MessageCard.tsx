import type { Competition } from "@packages/types/competition";
import type { Message } from "@packages/types/messenger";
import { useNavigation } from "@react-navigation/native";
import dayjs from "dayjs";
import Car from "lucide-react-native/icons/car";
import MapPin from "lucide-react-native/icons/map-pin";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useFormat } from "@/hooks/useFormat";
import { messageRepository, type Unsent } from "@/repositories/messageRepository";
import { isAlarming, messageText } from "@/store/competitions/messageText";
import { messengerIds as ids } from "@/testIds/competitions";
import { cn } from "@/theme/cn";
import { useColors } from "@/theme/theme";
import { Badge } from "../common/Badge";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { DeleteButton } from "../common/DeleteButton";
import { Text } from "../common/Text";

type Props = { entry: Message | Unsent; competition: Competition };

export function MessageCard({ entry, competition }: Props) {
  const { t } = useTranslation("competitions");
  const navigation = useNavigation();
  const format = useFormat();
  const colors = useColors();
  const alarming = isAlarming(entry);
  const sent = "id" in entry ? entry : null;
  const refused = "refused" in entry && entry.refused;
  const when = (time: number) =>
    dayjs().isSame(time, "day") ? format.time(time) : format.dateTime(time);

  return (
    <Card testID={ids.message} className={cn("gap-1", alarming && "border-danger bg-dangerSoft")}>
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        {entry.kind === "driverCard" && <Car size={18} color={colors.ink} />}
        {sent && <Text variant="strong">{sent.author}</Text>}
        {sent?.byOrganiser && <Badge label={t("organiser")} />}
        {alarming && <Badge accent label={t("messenger.urgent")} />}
        <Text variant="caption" className={cn(refused && "text-danger")}>
          {sent
            ? when(Date.parse(sent.sentAt))
            : t(refused ? "messenger.refused" : "messenger.waiting")}
        </Text>
      </View>
      <Text selectable>{messageText(entry, competition, format)}</Text>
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
