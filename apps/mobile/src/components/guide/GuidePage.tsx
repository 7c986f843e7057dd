import Award from "lucide-react-native/icons/award";
import ListOrdered from "lucide-react-native/icons/list-ordered";
import Medal from "lucide-react-native/icons/medal";
import Radio from "lucide-react-native/icons/radio";
import Route from "lucide-react-native/icons/route";
import { useTranslation } from "react-i18next";

import { useRouteParams } from "@/navigation/useRouteParams";
import { Page } from "../common/Page";
import { Text } from "../common/Text";
import { Challenges, Feed, Leagues, Records } from "./Rankings";
import { Routes } from "./Routes";

export const GUIDE_LISTS = [
  { list: "routes", icon: Route, Content: Routes },
  { list: "challenges", icon: Award, Content: Challenges },
  { list: "league", icon: ListOrdered, Content: Leagues },
  { list: "records", icon: Medal, Content: Records },
  { list: "feed", icon: Radio, Content: Feed },
] as const;

export function GuidePage() {
  const { t } = useTranslation("competitions");
  const wanted = useRouteParams<"Guide">().list;
  const { list, Content } = GUIDE_LISTS.find((each) => each.list === wanted) ?? GUIDE_LISTS[0];
  return (
    <Page title={t(`guide.${list}`)}>
      <Text variant="caption" className="-mb-2 px-1">
        {t(`guide.about.${list}`)}
      </Text>
      <Content />
    </Page>
  );
}
