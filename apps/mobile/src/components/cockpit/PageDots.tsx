import type { Page } from "@packages/domain/layout/layout";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { cockpitIds } from "@/testIds/cockpit";
import { cn } from "@/theme/cn";
import { Text } from "../common/Text";
import { useNames } from "./useNames";

/** More would not fit beside the name on a small phone. */
const MOST_DOTS = 10;

type Props = { pages: Page[]; index: number; onTurn: (index: number) => void };

/** Names the page in view. A press turns to the next, for those who cannot swipe. */
export function PageDots({ pages, index, onTurn }: Props) {
  const { t } = useTranslation("cockpit");
  const { pageName } = useNames();
  const page = pages[index];
  return (
    <Pressable
      role="button"
      accessibilityHint={t("tile.nextPage.name")}
      onPress={() => onTurn((index + 1) % pages.length)}
      className="min-h-11 flex-1 flex-row items-center justify-center gap-1.5 px-2 active:opacity-60"
    >
      <Text variant="label" numberOfLines={1} className="mr-1 shrink" testID={cockpitIds.pageName}>
        {page && pageName(page)}
      </Text>
      {pages.length > MOST_DOTS && (
        <Text variant="label" className="text-accentInk">{`${index + 1}/${pages.length}`}</Text>
      )}
      {pages.length <= MOST_DOTS &&
        [...pages.keys()].map((at) => (
          <View
            key={at}
            className={cn(
              "h-2 w-2 rounded-full border border-accentInk",
              at === index && "bg-accentInk",
            )}
          />
        ))}
    </Pressable>
  );
}
