import { i18n } from "@packages/i18n/i18n";

export const megabytes = (bytes: number) =>
  i18n.t("maps:megabytes", { value: Math.ceil(bytes / 1e6) });
