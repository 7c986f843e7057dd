import { InputError } from "@packages/domain/errors/inputError";
import { isTaskErrorCode, MAX_TASK_BYTES, taskError } from "@packages/domain/task/taskError";
import { resolveTaskLink } from "@packages/domain/task/taskLink";
import { textOf } from "@packages/domain/text/textOf";
import { i18n } from "@packages/i18n/i18n";
import type { PickedFile } from "@packages/platform/files";
import axios from "axios";

export async function textOfFile(file: PickedFile): Promise<string> {
  if (file.sizeBytes > MAX_TASK_BYTES) throw taskError("tooLarge");
  return textOf(await file.read());
}

/** Follows a link with plain axios: the backend's client would hand the site the pilot's token. */
export async function textOfLink(given: string): Promise<string> {
  const link = resolveTaskLink(given);
  if ("text" in link) return link.text;
  const download = new AbortController();
  try {
    const { data } = await axios.get<string>(link.url, {
      responseType: "text",
      timeout: 20_000,
      signal: download.signal,
      onDownloadProgress: ({ loaded }) => loaded > MAX_TASK_BYTES && download.abort(),
    });
    return data;
  } catch (error) {
    throw download.signal.aborted ? taskError("tooLarge") : error;
  }
}

export function refusalText(error: unknown): string {
  if (error instanceof InputError && isTaskErrorCode(error.code)) {
    const { field = "", max = "", found = "", name = "", line = "" } = error.details;
    return i18n.t(`tasks:error.${error.code}`, { field, max, found, name, line });
  }
  if (!axios.isAxiosError(error)) return i18n.t("error.load");
  const refused = error.response !== undefined && error.response.status < 500;
  return i18n.t(refused ? "tasks:error.noSuchLink" : "tasks:error.unreachable");
}
