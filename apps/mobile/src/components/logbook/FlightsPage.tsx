import type { LogbookYear } from "@packages/domain/logbook/totals";
import BookOpen from "lucide-react-native/icons/book-open";
import FilePlus from "lucide-react-native/icons/file-plus";
import Search from "lucide-react-native/icons/search";
import Trophy from "lucide-react-native/icons/trophy";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";

import { Button } from "@/components/common/Button";
import { EmptyState } from "@/components/common/EmptyState";
import { IconButton } from "@/components/common/IconButton";
import { Input } from "@/components/common/Input";
import { PAGE_COLUMN, Page } from "@/components/common/Page";
import { Pending } from "@/components/common/Pending";
import { Text } from "@/components/common/Text";
import { useFormat } from "@/hooks/useFormat";
import { logbookIds } from "@/testIds/logbook";
import { FlightDetailsSheet } from "./FlightDetailsSheet";
import { FlightRow } from "./FlightRow";
import { TransferStatus } from "./TransferStatus";
import { useFlightsPage } from "./useFlightsPage";
import { useTransfers } from "./useTransfers";

function YearHeading({ year, totals }: LogbookYear) {
  const { t } = useTranslation("logbook");
  const format = useFormat();
  return (
    <View className="flex-row justify-between px-1 pt-2 pb-2">
      <Text variant="label" role="heading">
        {year}
      </Text>
      {totals.flights > 0 && (
        <Text tabular variant="label" className="normal-case">
          {`${format.duration(totals.airtimeMs)}\u00a0${t("hours")}`}
        </Text>
      )}
    </View>
  );
}

export function FlightsPage() {
  const { t } = useTranslation(["logbook", "common"]);
  const { logbook, items, query, setQuery, editing, setEditing, open, openTotals } =
    useFlightsPage();
  const { busy, importFiles } = useTransfers();
  const hasFlights = Boolean(logbook.data?.length);

  const actions = (
    <>
      {hasFlights && (
        <>
          <IconButton
            icon={query === null ? Search : X}
            label={t(query === null ? "common:search" : "common:close")}
            testID={logbookIds.search}
            onPress={() => setQuery(query === null ? "" : null)}
          />
          <IconButton
            icon={Trophy}
            label={t("totals.title")}
            testID={logbookIds.totals}
            onPress={openTotals}
          />
        </>
      )}
      <IconButton
        icon={FilePlus}
        label={t("importFiles")}
        disabled={busy}
        testID={logbookIds.import}
        onPress={importFiles}
      />
    </>
  );

  const header = (
    <>
      {hasFlights && query !== null && (
        <Input
          autoFocus
          autoCorrect={false}
          enterKeyHint="search"
          className="pb-2"
          label={t("common:search")}
          placeholder={t("searchHint")}
          testID={logbookIds.searchText}
          value={query}
          onChangeText={setQuery}
        />
      )}
      <TransferStatus className="mb-2" />
    </>
  );

  const empty = hasFlights ? (
    <EmptyState icon={Search} title={t("noMatch")} />
  ) : (
    <EmptyState icon={BookOpen} title={t("empty")} testID={logbookIds.empty}>
      <Button variant="secondary" label={t("importFiles")} onPress={importFiles} />
    </EmptyState>
  );

  return (
    <Page tab scroll={false} title={t("common:tab.flights")} actions={actions}>
      <FlatList
        // The header holds the search field and the import's progress, so both come into view.
        key={`${query === null} ${busy}`}
        data={items}
        keyExtractor={(item) => ("year" in item ? String(item.year) : item.id)}
        renderItem={({ item }) =>
          "year" in item ? (
            <YearHeading {...item} />
          ) : (
            <FlightRow entry={item} onOpen={open} onEdit={setEditing} />
          )
        }
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName={PAGE_COLUMN}
        ListHeaderComponent={header}
        ListEmptyComponent={busy ? null : logbook.data ? empty : <Pending {...logbook} />}
      />
      {editing && <FlightDetailsSheet entry={editing} onClose={() => setEditing(null)} />}
    </Page>
  );
}
