import { FLIGHT_CLASSES, type FlightClass, LEAGUES, seasonOf } from "@packages/domain/guide/guide";
import type { ServerFlight } from "@packages/types/flight";
import { challengePageSchema, flightPageSchema, leaguePageSchema } from "@packages/types/guide";
import { useNavigation } from "@react-navigation/native";
import Radio from "lucide-react-native/icons/radio";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { joined } from "@/format/joined";
import { useFormat } from "@/hooks/useFormat";
import { guideIds as ids } from "@/testIds/competitions";
import { Badge } from "../common/Badge";
import { Row } from "../common/Row";
import { Segmented } from "../common/Segmented";
import { RankRow } from "../competitions/RankRow";
import { useRefresh } from "../competitions/useRefresh";
import { PagedRows } from "./PagedRows";
import { useGuideList } from "./useGuideList";

function FlightRow({ flight, rank }: { flight: ServerFlight; rank?: number }) {
  const format = useFormat();
  const { pilot, title, startedAt, xc } = flight;
  return (
    <RankRow
      rank={rank}
      pilot={pilot}
      detail={joined(format.date(Date.parse(startedAt)), title)}
      figure={format.distance(xc && xc.distanceKm * 1000).text}
      testID={ids.row}
    />
  );
}

export function Challenges() {
  const { t } = useTranslation("competitions");
  const format = useFormat();
  // Challenges are set in whole kilometres.
  const decimals = format.units.distance === "km" ? 0 : 1;
  return (
    <PagedRows
      listing={useGuideList("challenges", challengePageSchema)}
      rowOf={({ flightClass, distanceKm, pilots, completed }) => (
        <Row
          title={`${t(`guide.class.${flightClass ?? "flight"}`)} · ${format.distance(distanceKm * 1000, { decimals }).text}`}
          detail={t("guide.pilots", { number: pilots })}
          trailing={completed && <Badge accent label={t("guide.completed")} />}
          testID={ids.row}
        />
      )}
    />
  );
}

export function Leagues() {
  const { t } = useTranslation("competitions");
  const format = useFormat();
  const thisSeason = seasonOf(Date.now());
  const [season, setSeason] = useState(thisSeason);
  const [league, setLeague] = useState<(typeof LEAGUES)[number]>("flight");
  return (
    <>
      <Segmented
        choices={LEAGUES}
        value={league}
        labelOf={(each) => t(`guide.class.${each}`)}
        onChange={setLeague}
      />
      <Segmented
        choices={[thisSeason - 2, thisSeason - 1, thisSeason]}
        value={season}
        labelOf={String}
        onChange={setSeason}
      />
      <PagedRows
        listing={useGuideList(`league?league=${league}&season=${season}`, leaguePageSchema)}
        rowOf={({ rank, pilot, points, flights }) => (
          <RankRow
            rank={rank}
            pilot={pilot}
            detail={t("guide.flights", { number: flights })}
            figure={format.number(points, 1)}
            testID={ids.row}
          />
        )}
      />
    </>
  );
}

export function Records() {
  const { t } = useTranslation("competitions");
  const [flightClass, setFlightClass] = useState<FlightClass>("free");
  return (
    <>
      <Segmented
        choices={FLIGHT_CLASSES}
        value={flightClass}
        labelOf={(each) => t(`guide.class.${each}`)}
        onChange={setFlightClass}
      />
      <PagedRows
        listing={useGuideList(`records?class=${flightClass}`, flightPageSchema)}
        rowOf={(flight, rank) => <FlightRow flight={flight} rank={rank} />}
      />
    </>
  );
}

export function Feed() {
  const { t } = useTranslation("competitions");
  const navigation = useNavigation();
  const listing = useGuideList("feed", flightPageSchema);
  useRefresh(listing.reload);
  return (
    <>
      <Row
        icon={Radio}
        title={t("guide.flyingNow")}
        onPress={() => navigation.navigate("PublicFlights")}
      />
      <PagedRows listing={listing} rowOf={(flight) => <FlightRow flight={flight} />} />
    </>
  );
}
