import { loadManual } from "@packages/i18n/loadManual";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import { useLoaded } from "@/hooks/useLoaded";

export function useManual() {
  const { language } = useTranslation().i18n;
  return useLoaded(useCallback(() => loadManual(language), [language]));
}
