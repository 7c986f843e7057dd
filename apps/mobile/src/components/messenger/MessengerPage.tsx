import MessageSquare from "lucide-react-native/icons/message-square";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";

import { useAppSelector } from "@/store/hooks";
import { messengerIds as ids } from "@/testIds/competitions";
import { Banner } from "../common/Banner";
import { EmptyState } from "../common/EmptyState";
import { Page } from "../common/Page";
import { Pending } from "../common/Pending";
import { type Membership, memberPage } from "../competitions/memberPage";
import { Composer } from "./Composer";
import { MessageCard } from "./MessageCard";
import { useConversation } from "./useMessenger";

function Messenger(membership: Membership) {
  const { competition } = membership;
  const { t } = useTranslation("competitions");
  const connected = useAppSelector((state) => state.messenger.connected);
  const { data: entries, showOlder, ...loading } = useConversation(membership);

  return (
    <Page
      title={t("messenger.title")}
      subtitle={competition.name}
      scroll={false}
      footer={<Composer {...membership} />}
    >
      {!connected && (
        <Banner
          tone="warning"
          text={t("messenger.offline")}
          className="mx-4"
          testID={ids.offline}
        />
      )}
      {!entries && <Pending {...loading} />}
      {entries?.length === 0 ? (
        <EmptyState icon={MessageSquare} title={t("messenger.empty")} />
      ) : (
        <FlatList
          inverted
          data={entries}
          keyExtractor={(entry) => ("id" in entry ? String(entry.id) : entry.draftId)}
          onEndReached={showOlder}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="w-full max-w-2xl gap-2 self-center px-4 pb-2"
          renderItem={({ item }) => (
            <MessageCard entry={item} competition={competition} readerId={membership.user.id} />
          )}
        />
      )}
    </Page>
  );
}

export const MessengerPage = memberPage(Messenger);
