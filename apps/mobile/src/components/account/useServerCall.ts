import { useState } from "react";
import { useTranslation } from "react-i18next";

import { connectionFault } from "@/api/connectionFault";
import { statusOf } from "@/api/refusal";

const FAULTS: Record<number, "wrongLogin" | "wrongPassword" | "emailTaken" | "tooMany"> = {
  401: "wrongLogin",
  403: "wrongPassword",
  409: "emailTaken",
  429: "tooMany",
};

/** Runs what a button asks of the server, and words its failure. */
export function useServerCall() {
  const { t } = useTranslation(["account", "common"]);
  const [busy, setBusy] = useState(false);
  const [fault, setFault] = useState<string>();

  async function run(work: () => Promise<unknown>): Promise<void> {
    setBusy(true);
    setFault(undefined);
    try {
      await work();
    } catch (error) {
      const unreached = connectionFault(error);
      const refusal = FAULTS[statusOf(error) ?? 0] ?? "failed";
      setFault(unreached ? t(`common:error.${unreached}`) : t(`fault.${refusal}`));
    } finally {
      setBusy(false);
    }
  }

  return { run, busy, fault };
}
