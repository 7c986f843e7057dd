import { useNavigation } from "@react-navigation/native";
import Trophy from "lucide-react-native/icons/trophy";
import { useTranslation } from "react-i18next";

import { Button } from "../common/Button";
import { EmptyState } from "../common/EmptyState";

export function SignInFirst() {
  const { t } = useTranslation("competitions");
  const navigation = useNavigation();
  return (
    <EmptyState icon={Trophy} title={t("signedOut")}>
      <Button label={t("signIn")} onPress={() => navigation.navigate("Account")} />
    </EmptyState>
  );
}
