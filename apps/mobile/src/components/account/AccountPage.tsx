import CloudDownload from "lucide-react-native/icons/cloud-download";
import KeyRound from "lucide-react-native/icons/key-round";
import LogOut from "lucide-react-native/icons/log-out";
import Trash from "lucide-react-native/icons/trash-2";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Account } from "@/store/live/account";
import { accountIds as ids } from "@/testIds/live";
import { Button } from "../common/Button";
import { Field } from "../common/Field";
import { Page } from "../common/Page";
import { Text } from "../common/Text";
import { FaultBanner } from "./FaultBanner";
import { PasswordSheet } from "./PasswordSheet";
import { SignInForm } from "./SignInForm";
import { useAccount } from "./useAccount";
import type { PasswordPurpose } from "./usePasswordForm";
import { useProfile } from "./useProfile";

function Profile({ account }: { account: Account }) {
  const { t } = useTranslation(["account", "common"]);
  const { form, saving, downloading, download, signOut } = useProfile(account.user);
  const [purpose, setPurpose] = useState<PasswordPurpose | null>(null);

  return (
    <>
      <Field form={form} name="displayName" label={t("displayName")} testID={ids.displayName} />
      {form.dirty && (
        <Button
          label={t("common:save")}
          busy={saving.busy}
          onPress={form.submitForm}
          testID={ids.saveProfile}
        />
      )}
      <FaultBanner fault={saving.fault ?? downloading.fault} />
      <View className="gap-2">
        <Button
          variant="secondary"
          icon={CloudDownload}
          label={t("download")}
          busy={downloading.busy}
          onPress={download}
          testID={ids.download}
        />
        <Button
          variant="secondary"
          icon={KeyRound}
          label={t("changePassword")}
          onPress={() => setPurpose("changePassword")}
          testID={ids.changePassword}
        />
        <Button
          variant="secondary"
          icon={LogOut}
          label={t("signOut")}
          onPress={signOut}
          testID={ids.signOut}
        />
      </View>
      <Button
        variant="danger"
        icon={Trash}
        label={t("delete")}
        onPress={() => setPurpose("delete")}
        testID={ids.delete}
      />
      {purpose && (
        <PasswordSheet purpose={purpose} account={account} onClose={() => setPurpose(null)} />
      )}
    </>
  );
}

export function AccountPage() {
  const { t } = useTranslation("account");
  const { account } = useAccount();
  return (
    <Page title={t("title")} subtitle={account?.user.email}>
      {account ? (
        <Profile account={account} />
      ) : (
        <>
          <Text className="text-muted">{t("why")}</Text>
          <SignInForm />
        </>
      )}
    </Page>
  );
}
