import { useTranslation } from "react-i18next";

import { competitionIds as ids } from "@/testIds/competitions";
import { FaultBanner } from "../account/FaultBanner";
import { Button } from "../common/Button";
import { Field } from "../common/Field";
import { Page } from "../common/Page";
import { SignInFirst } from "./SignInFirst";
import { useJoinForm } from "./useEntryForms";

export function JoinPage() {
  const { t } = useTranslation("competitions");
  const { form, signedIn, busy, fault } = useJoinForm();
  return (
    <Page title={t("competition")}>
      {signedIn ? (
        <>
          <FaultBanner fault={fault} />
          <Field
            form={form}
            name="code"
            label={t("codeOrLink")}
            autoCapitalize="characters"
            autoCorrect={false}
            onSubmitEditing={form.submitForm}
            testID={ids.code}
          />
          <Button label={t("join")} busy={busy} onPress={form.submitForm} testID={ids.submit} />
        </>
      ) : (
        <SignInFirst />
      )}
    </Page>
  );
}
