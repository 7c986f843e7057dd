import { useTranslation } from "react-i18next";

import { type Format, formatFor } from "@/format/format";
import { unitsPreference } from "@/store/preferences/appPreferences";
import { usePreference } from "./usePreference";

export function useFormat(): Format {
  const { i18n } = useTranslation();
  const [units] = usePreference(unitsPreference);
  return formatFor(units, i18n.language);
}
