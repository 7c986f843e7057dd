import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useFormat } from "@/hooks/useFormat";
import { useLoaded } from "@/hooks/useLoaded";
import { useRouteParams } from "@/navigation/useRouteParams";
import { messageRepository } from "@/repositories/messageRepository";
import { messageText } from "@/store/competitions/messageText";
import { messengerIds as ids } from "@/testIds/competitions";
import { Page } from "../common/Page";
import { Pending } from "../common/Pending";
import { Text } from "../common/Text";
import { type Membership, memberPage } from "../competitions/memberPage";
import { MapMarker } from "../map/MapMarker";
import { MapView } from "../map/MapView";

const STREET_ZOOM = 14;

function SharedLocation({ competition, user }: Membership) {
  const { t } = useTranslation("live");
  const format = useFormat();
  const { messageId } = useRouteParams<"SharedLocation">();
  const { data: message, ...loading } = useLoaded(
    useCallback(
      () => messageRepository.get(user.id, competition.id, Number(messageId)),
      [user.id, competition.id, messageId],
    ),
  );

  return (
    <Page title={message?.author ?? t("follow.title")} subtitle={t("follow.title")} scroll={false}>
      {message?.kind === "location" ? (
        <>
          <MapView camera={{ center: message.payload, zoom: STREET_ZOOM }} testID={ids.map}>
            <MapMarker position={message.payload}>
              <View className="h-6 w-6 rounded-full border-2 border-outline bg-accent" />
            </MapMarker>
          </MapView>
          <Text selectable tabular variant="strong" className="px-4 py-3 text-center">
            {messageText(message, competition, format)}
          </Text>
        </>
      ) : (
        <Pending {...loading} error={loading.error ?? message} />
      )}
    </Page>
  );
}

export const SharedLocationPage = memberPage(SharedLocation);
