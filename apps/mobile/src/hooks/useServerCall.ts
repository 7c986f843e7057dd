import { useState } from "react";
import { useTranslation } from "react-i18next";

import { connectionFault } from "@/api/connectionFault";
import { statusOf } from "@/api/refusal";

/** Runs a button's call, and words its failure. `wording` explains a status that the call expects. */
export function useServerCall(wording: Record<number, string> = {}) {
  const { t } = useTranslation(["account", "common"]);
  const [state, setState] = useState<{ busy?: boolean; fault?: string }>({});

  function faultOf(error: unknown): string {
    const unreached = connectionFault(error);
    if (unreached) return t(`common:error.${unreached}`);
    const status = statusOf(error) ?? 0;
    return wording[status] ?? t(status === 429 ? "fault.tooMany" : "fault.failed");
  }

  function run(work: () => Promise<unknown>): Promise<void> {
    setState({ busy: true });
    return work().then(
      () => setState({}),
      (error) => setState({ fault: faultOf(error) }),
    );
  }

  return { run, busy: state.busy, fault: state.fault };
}
