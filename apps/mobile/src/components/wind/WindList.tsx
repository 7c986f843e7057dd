import type { LatLon } from "@packages/domain/geo/sphere";
import SearchX from "lucide-react-native/icons/search-x";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";

import { joined } from "@/format/joined";
import { useFormat } from "@/hooks/useFormat";
import { windIds } from "@/testIds/wind";
import { Button } from "../common/Button";
import { EmptyState } from "../common/EmptyState";
import { Input } from "../common/Input";
import { PAGE_COLUMN } from "../common/Page";
import { Segmented } from "../common/Segmented";
import { Text } from "../common/Text";
import { SourcesLine } from "./Sources";
import { StationRow } from "./StationRow";
import { type ListItem, useWindList } from "./useWindList";
import { NoWind, WindBanner } from "./WindStatus";

type Props = {
  position: LatLon | null;
  locating: boolean;
  /** Null while the search field is closed. */
  search: string | null;
  onSearch: (text: string) => void;
};

const keyOf = (item: ListItem) => (typeof item === "string" ? item : item.station.id);

export function WindList({ position, locating, search, onSearch }: Props) {
  const { t } = useTranslation(["wind", "common"]);
  const format = useFormat();
  const list = useWindList(position, locating, search ?? "");
  const { wind, troubles, items } = list;

  const renderItem = ({ item }: { item: ListItem }) =>
    typeof item === "string" ? (
      <Text variant="label" role="heading" className="px-1 py-2">
        {joined(t(item), format.unitLabel(format.units.speed))}
      </Text>
    ) : (
      <StationRow station={item.station} distanceM={item.distanceM} now={wind.now} />
    );

  const filters = (
    <View className="gap-2 pb-1">
      <Segmented
        choices={list.scopes}
        value={list.scope}
        onChange={list.setScope}
        labelOf={(scope) => (scope === "near" || scope === "all" ? t(`scope.${scope}`) : scope)}
        testID={windIds.scope}
      />
      {items.length > 0 && <WindBanner wind={wind} troubles={troubles} />}
    </View>
  );

  const showAll =
    list.scope === "all" ? null : (
      <Button label={t("showAll")} testID={windIds.showAll} onPress={() => list.setScope("all")} />
    );
  const empty =
    list.noMatch && wind.answer ? (
      <EmptyState icon={SearchX} title={t("noMatch")} testID={windIds.status}>
        {showAll}
      </EmptyState>
    ) : (
      <NoWind wind={wind} troubles={troubles}>
        {list.scope === "near" ? showAll : null}
      </NoWind>
    );

  return (
    <>
      {search !== null && (
        <Input
          autoFocus
          autoCorrect={false}
          returnKeyType="search"
          label={t("common:search")}
          value={search}
          onChangeText={onSearch}
          testID={windIds.search}
          className="w-full max-w-2xl self-center px-4 pt-2"
        />
      )}
      <FlatList
        testID={windIds.list}
        data={items}
        keyExtractor={keyOf}
        renderItem={renderItem}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        refreshing={false}
        onRefresh={wind.refresh}
        contentContainerClassName={PAGE_COLUMN}
        ListHeaderComponent={filters}
        ListEmptyComponent={empty}
      />
      <SourcesLine stations={list.shown} wind={wind} troubles={troubles} />
    </>
  );
}
