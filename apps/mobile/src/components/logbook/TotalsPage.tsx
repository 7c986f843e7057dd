import {
  type Best,
  byYear,
  personalBests,
  type Totals,
  totalsOf,
} from "@packages/domain/logbook/totals";
import { useNavigation } from "@react-navigation/native";
import Archive from "lucide-react-native/icons/archive";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Page } from "@/components/common/Page";
import { Pending } from "@/components/common/Pending";
import { Row } from "@/components/common/Row";
import { Section } from "@/components/common/Section";
import { Stat } from "@/components/common/Stat";
import { Text } from "@/components/common/Text";
import { useFormat } from "@/hooks/useFormat";
import { logbookIds } from "@/testIds/logbook";
import { entryTitle } from "./entryTitle";
import { TransferStatus } from "./TransferStatus";
import { useLogbook } from "./useLogbook";
import { useTransfers } from "./useTransfers";

function TotalsSection({
  title,
  totals,
  testID,
}: {
  title: string;
  totals: Totals;
  testID?: string;
}) {
  const { t } = useTranslation("logbook");
  const format = useFormat();
  const { value, unit } = format.distance(totals.xcDistanceM, { decimals: 0 });
  return (
    <Section title={title}>
      <View testID={testID} className="flex-row flex-wrap gap-2">
        <Stat label={t("totals.flights")} value={format.number(totals.flights)} />
        <Stat
          label={t("totals.airtime")}
          value={format.duration(totals.airtimeMs)}
          unit={t("hours")}
        />
        <Stat label={t("totals.distance")} value={value} unit={unit} />
      </View>
    </Section>
  );
}

function BestRow({ what, value, entry }: Best) {
  const { t } = useTranslation("logbook");
  const navigation = useNavigation();
  const format = useFormat();
  const shown = {
    airtime: `${format.duration(value)}\u00a0${t("hours")}`,
    distance: format.distance(value).text,
    points: t("points", { value: format.number(value, 1) }),
    gnssAlt: format.altitude(value).text,
    baroAlt: format.altitude(value).text,
  };
  return (
    <Row
      title={t(`best.${what}`)}
      detail={`${format.date(entry.startedAt)} · ${entryTitle(entry, format)}`}
      trailing={
        <Text tabular variant="title" className="text-lg">
          {shown[what]}
        </Text>
      }
      testID={logbookIds.best(what)}
      onPress={() => navigation.navigate("Replay", { flightId: entry.id })}
    />
  );
}

export function TotalsPage() {
  const { t } = useTranslation("logbook");
  const logbook = useLogbook();
  const { busy, exportArchive } = useTransfers();
  if (!logbook.data) {
    return (
      <Page title={t("totals.title")}>
        <Pending {...logbook} />
      </Page>
    );
  }
  const bests = personalBests(logbook.data);
  const years = byYear(logbook.data).filter(({ totals }) => totals.flights > 0);

  return (
    <Page title={t("totals.title")} subtitle={t("totals.withoutPractice")}>
      <TotalsSection
        title={t("totals.allYears")}
        totals={totalsOf(logbook.data)}
        testID={logbookIds.allYears}
      />
      {busy ? (
        <TransferStatus />
      ) : (
        <Row
          icon={Archive}
          title={t("archive.export")}
          detail={t("archive.hint")}
          disabled={logbook.data.length === 0}
          testID={logbookIds.exportArchive}
          onPress={exportArchive}
        />
      )}
      {bests.length > 0 && (
        <Section title={t("best.title")}>
          {bests.map((best) => (
            <BestRow key={best.what} {...best} />
          ))}
        </Section>
      )}
      {years.map(({ year, totals }) => (
        <TotalsSection key={year} title={String(year)} totals={totals} />
      ))}
    </Page>
  );
}
