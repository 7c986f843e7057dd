import type { Competition } from "@packages/types/competition";
import Trophy from "lucide-react-native/icons/trophy";
import type { ComponentType } from "react";
import { useTranslation } from "react-i18next";

import { useRouteParams } from "@/navigation/useRouteParams";
import type { Account } from "@/store/live/account";
import { EmptyState } from "../common/EmptyState";
import { Page } from "../common/Page";
import { Pending } from "../common/Pending";
import { SignInFirst } from "./SignInFirst";
import { useCompetitions } from "./useCompetitions";

export type Membership = Account & { competition: Competition; organiser: boolean };

/** Makes a page that shows only to a member of the competition in its address. */
export function memberPage(Content: ComponentType<Membership>) {
  return function MemberPage() {
    const { t } = useTranslation("competitions");
    const { competitionId } = useRouteParams<"Competition">();
    const { account, data, ...loading } = useCompetitions();
    const competition = data?.find(({ id }) => id === competitionId);
    if (account && competition) {
      const organiser = competition.organiserIds.includes(account.user.id);
      return <Content {...account} competition={competition} organiser={organiser} />;
    }
    const absent = data ? (
      <EmptyState icon={Trophy} title={t("missing")} />
    ) : (
      <Pending {...loading} />
    );
    return <Page title={t("competition")}>{account ? absent : <SignInFirst />}</Page>;
  };
}
