import Mountain from "lucide-react-native/icons/mountain";
import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../common/Button";
import { EmptyState } from "../common/EmptyState";
import { Pending } from "../common/Pending";
import type { GuideListing } from "./useGuideList";

type Props<Item> = {
  listing: GuideListing<Item>;
  /** `place` counts from 1, across pages. */
  rowOf: (item: Item, place: number) => ReactNode;
  emptyTitle?: string;
};

export function PagedRows<Item>({ listing, rowOf, emptyTitle }: Props<Item>) {
  const { t } = useTranslation("competitions");
  const { items, offset, error, reload, previous, next } = listing;
  const rows = items?.map((item, index) => ({ item, place: offset + index + 1 }));
  const turn = { variant: "secondary", className: "flex-1" } as const;

  return (
    <View className="grow gap-2">
      {!rows && <Pending error={error} reload={reload} />}
      {rows?.length === 0 && (
        <EmptyState
          icon={Mountain}
          title={emptyTitle ?? t("guide.noFlights")}
          text={emptyTitle ? undefined : t("guide.noFlightsHint")}
        />
      )}
      {rows?.map(({ item, place }) => (
        <Fragment key={place}>{rowOf(item, place)}</Fragment>
      ))}
      <View className="flex-row gap-3">
        {previous && <Button {...turn} label={t("guide.previous")} onPress={previous} />}
        {next && <Button {...turn} label={t("guide.next")} onPress={next} />}
      </View>
    </View>
  );
}
