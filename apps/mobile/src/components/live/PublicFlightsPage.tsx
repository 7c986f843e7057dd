import { SECOND_MS } from "@packages/domain/time/durations";
import Radio from "lucide-react-native/icons/radio";
import { useTranslation } from "react-i18next";

import { useFormat } from "@/hooks/useFormat";
import { useNow } from "@/hooks/useNow";
import { liveIds as ids } from "@/testIds/live";
import { Badge } from "../common/Badge";
import { Button } from "../common/Button";
import { EmptyState } from "../common/EmptyState";
import { Field } from "../common/Field";
import { Page } from "../common/Page";
import { Pending } from "../common/Pending";
import { Row } from "../common/Row";
import { Section } from "../common/Section";
import { usePublicFlights } from "./usePublicFlights";

export function PublicFlightsPage() {
  const { t } = useTranslation("live");
  const format = useFormat();
  const now = useNow(5 * SECOND_MS);
  const { form, flights, error, follow, showMore } = usePublicFlights();

  return (
    <Page title={t("follow.title")}>
      <Field
        form={form}
        name="link"
        label={t("follow.paste")}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={form.submitForm}
        testID={ids.pastedLink}
      />
      {form.dirty && (
        <Button label={t("follow.open")} onPress={form.submitForm} testID={ids.openLink} />
      )}
      <Section title={t("follow.publicFlights")}>
        {!flights && <Pending error={error} />}
        {flights?.length === 0 && <EmptyState icon={Radio} title={t("follow.nobody")} />}
        {flights?.map((flight) => {
          const age = t("follow.ago", { age: format.age(now - Date.parse(flight.last.t)) });
          return (
            <Row
              key={flight.token}
              title={flight.pilot}
              detail={`${format.altitude(flight.last.alt).text} · ${age}`}
              trailing={flight.ended ? <Badge label={t("follow.ended")} /> : undefined}
              onPress={() => follow(flight)}
              testID={ids.publicFlight}
            />
          );
        })}
        {showMore && <Button variant="secondary" label={t("follow.more")} onPress={showMore} />}
      </Section>
    </Page>
  );
}
