import { useNavigation } from "@react-navigation/native";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";

import { useFormat } from "@/hooks/useFormat";
import { Button } from "../common/Button";
import { EmptyState } from "../common/EmptyState";
import { Pending } from "../common/Pending";
import { LISTED_WITHIN_M, useNearbyZones } from "./useNearbyZones";
import { ZoneRow } from "./ZoneRow";

export function AirspaceList() {
  const { t } = useTranslation("airspace");
  const navigation = useNavigation();
  const format = useFormat();
  const { hazards, zones, now, briefed, emptyBecause } = useNearbyZones();
  if (!hazards.data) return <Pending {...hazards} />;

  return (
    <FlatList
      data={zones}
      keyExtractor={({ zone }) => zone.id}
      contentContainerClassName="w-full max-w-2xl gap-2 self-center p-4"
      renderItem={({ item }) => <ZoneRow {...item} now={now} briefed={briefed} />}
      ListEmptyComponent={
        <EmptyState
          icon={ShieldAlert}
          title={t(emptyBecause, { distance: format.distance(LISTED_WITHIN_M).text })}
          text={emptyBecause === "noAirspace" ? t("noAirspaceHint") : undefined}
        />
      }
      ListFooterComponent={
        <Button
          variant="secondary"
          label={t("title")}
          onPress={() => navigation.navigate("AirspaceSettings")}
        />
      }
    />
  );
}
