import { useTranslation } from "react-i18next";

import type { Account } from "@/store/live/account";
import { accountIds as ids } from "@/testIds/live";
import { CancelOr } from "../common/CancelOr";
import { Field } from "../common/Field";
import { Sheet } from "../common/Sheet";
import { Text } from "../common/Text";
import { FaultBanner } from "./FaultBanner";
import { type PasswordPurpose, usePasswordForm } from "./usePasswordForm";

type Props = { purpose: PasswordPurpose; account: Account; onClose: () => void };

const SECRET = { secureTextEntry: true, autoCapitalize: "none" } as const;

/** The two things that ask for the password again. */
export function PasswordSheet({ purpose, account, onClose }: Props) {
  const { t } = useTranslation(["account", "common"]);
  const { form, deleting, passwordHint, busy, fault } = usePasswordForm(purpose, account, onClose);

  const footer = (
    <CancelOr
      onCancel={onClose}
      variant={deleting ? "dangerSolid" : "primary"}
      label={t(deleting ? "common:delete" : "common:save")}
      busy={busy}
      onPress={form.submitForm}
      testID={ids.confirm}
    />
  );

  return (
    <Sheet title={t(purpose)} footer={footer}>
      <FaultBanner fault={fault} />
      {deleting && <Text>{t("deleteHint")}</Text>}
      <Field
        {...SECRET}
        form={form}
        name="password"
        label={t("password")}
        autoComplete="current-password"
        testID={ids.password}
      />
      {!deleting && (
        <Field
          {...SECRET}
          form={form}
          name="newPassword"
          label={t("newPassword")}
          hint={passwordHint}
          autoComplete="new-password"
          testID={ids.newPassword}
        />
      )}
    </Sheet>
  );
}
