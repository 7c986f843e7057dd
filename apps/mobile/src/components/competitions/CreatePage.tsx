import { scoringRulesSchema } from "@packages/domain/scoring/rules";
import { useTranslation } from "react-i18next";

import { competitionIds as ids } from "@/testIds/competitions";
import { FaultBanner } from "../account/FaultBanner";
import { Button } from "../common/Button";
import { Field } from "../common/Field";
import { Page } from "../common/Page";
import { Segmented } from "../common/Segmented";
import { Text } from "../common/Text";
import { SignInFirst } from "./SignInFirst";
import { useCreateForm } from "./useEntryForms";

export function CreatePage() {
  const { t } = useTranslation("competitions");
  const { form, unit, signedIn, busy, fault } = useCreateForm();
  const figure = { form, inputMode: "decimal" } as const;
  return (
    <Page title={t("competition")}>
      {signedIn ? (
        <>
          <Field form={form} name="name" label={t("name")} testID={ids.name} />
          <Segmented
            choices={scoringRulesSchema.shape.wing.options}
            value={form.values.rules.wing}
            labelOf={(wing) => t(`wing.${wing}`)}
            onChange={(wing) => form.setFieldValue("rules.wing", wing)}
          />
          <Field
            {...figure}
            name="rules.nominalDistanceKm"
            label={t("nominalDistance", { unit })}
          />
          <Field
            {...figure}
            name="rules.minimumDistanceKm"
            label={t("minimumDistance", { unit })}
          />
          <Field {...figure} name="rules.nominalTimeHours" label={t("nominalTime")} />
          <Text variant="caption" className="px-1">
            {t("nominalHint")}
          </Text>
          <FaultBanner fault={fault} />
          <Button label={t("create")} busy={busy} onPress={form.submitForm} testID={ids.submit} />
        </>
      ) : (
        <SignInFirst />
      )}
    </Page>
  );
}
