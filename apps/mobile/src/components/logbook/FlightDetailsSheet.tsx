import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Banner } from "@/components/common/Banner";
import { Button } from "@/components/common/Button";
import { DeleteButton } from "@/components/common/DeleteButton";
import { Field } from "@/components/common/Field";
import { Section } from "@/components/common/Section";
import { Sheet } from "@/components/common/Sheet";
import { Text } from "@/components/common/Text";
import { UploadRow } from "@/components/live/UploadRow";
import { useFormat } from "@/hooks/useFormat";
import { TRACK_FORMATS } from "@/store/logbook/flightFiles";
import { logbookIds } from "@/testIds/logbook";
import { CancelOr } from "../common/CancelOr";
import { entryTitle } from "./entryTitle";
import { useExport } from "./useExport";
import { type FlightDetailsProps, useFlightDetails } from "./useFlightDetails";

const ids = logbookIds.details;

export function FlightDetailsSheet(props: FlightDetailsProps) {
  const { entry, onClose } = props;
  const { t } = useTranslation(["logbook", "common"]);
  const format = useFormat();
  const { form, failed, remove } = useFlightDetails(props);
  const { exporting, exportAs, note } = useExport(entry);

  const footer = (
    <CancelOr
      onCancel={onClose}
      busy={form.isSubmitting}
      testID={ids.save}
      onPress={form.submitForm}
    />
  );

  return (
    <Sheet
      title={format.dateTime(entry.startedAt)}
      onClose={form.dirty ? undefined : onClose}
      footer={footer}
    >
      {failed && <Banner tone="danger" text={t("common:error.save")} />}
      <Field
        form={form}
        name="title"
        label={t("details.title")}
        placeholder={entryTitle({ ...entry, title: "" }, format)}
        testID={ids.title}
      />
      <Field form={form} name="glider" label={t("details.glider")} testID={ids.glider} />
      <Field form={form} name="notes" label={t("details.notes")} multiline testID={ids.notes} />
      <Section title={t("common:export")}>
        <View className="flex-row gap-2">
          {TRACK_FORMATS.map((trackFormat) => (
            <Button
              key={trackFormat}
              variant="secondary"
              className="flex-1"
              label={trackFormat.toUpperCase()}
              busy={exporting === trackFormat}
              testID={ids.export(trackFormat)}
              onPress={() => exportAs(trackFormat)}
            />
          ))}
        </View>
        <Text variant="caption" className="px-1">
          {note}
        </Text>
      </Section>
      {!entry.practice && <UploadRow flightId={entry.id} />}
      <DeleteButton testID={ids.delete} onDelete={remove} />
    </Sheet>
  );
}
