import { useTranslation } from "react-i18next";

import { Page } from "../common/Page";
import { LanguageChoices } from "./LanguageChoices";

export function LanguagePage() {
  const { t } = useTranslation("settings");
  return (
    <Page title={t("language")}>
      <LanguageChoices />
    </Page>
  );
}
