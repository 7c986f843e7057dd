import type { LogbookEntry } from "@packages/domain/logbook/entry";
import { searchIn } from "@packages/domain/logbook/search";
import { byYear } from "@packages/domain/logbook/totals";
import { useNavigation } from "@react-navigation/native";
import { useCallback, useDeferredValue, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "@/hooks/useFormat";
import { entryTitle } from "./entryTitle";
import { useLogbook } from "./useLogbook";

export function useFlightsPage() {
  const { t } = useTranslation("logbook");
  const navigation = useNavigation();
  const format = useFormat();
  const logbook = useLogbook();
  /** Null while the search field is closed. */
  const [query, setQuery] = useState<string | null>(null);
  const [editing, setEditing] = useState<LogbookEntry | null>(null);

  const search = useMemo(
    () =>
      searchIn(logbook.data ?? [], (entry) =>
        [
          entryTitle(entry, format),
          entry.site,
          entry.glider,
          entry.notes,
          format.date(entry.startedAt),
          entry.practice ? t("practice") : "",
        ].join(" "),
      ),
    [logbook.data, format, t],
  );
  const settledQuery = useDeferredValue(query ?? "");
  const items = useMemo(
    () => byYear(search(settledQuery)).flatMap((year) => [year, ...year.entries]),
    [search, settledQuery],
  );

  const open = useCallback(
    ({ id, recording }: LogbookEntry) =>
      recording ? navigation.navigate("Cockpit") : navigation.navigate("Replay", { flightId: id }),
    [navigation],
  );

  return {
    logbook,
    items,
    query,
    setQuery,
    editing,
    setEditing,
    open,
    openTotals: () => navigation.navigate("LogbookTotals"),
  };
}
