import { useEffect } from "react";

import { navigationRef } from "@/navigation/navigationRef";
import { useAppSelector } from "@/store/hooks";
import { flightScreenOf } from "./flightScreen";

/** Screens that have nothing to show without an open recording. */
const IN_FLIGHT = ["Cockpit", "Session", "HikeRace"];
/** Screens that give way to the instruments when a recording opens. */
const BEFORE_FLIGHT = ["Home", "HikeStart"];

/** Opens the instruments when a recording opens, also after a kill, and leaves them when it closes. */
export function useFlightNavigation(): void {
  const id = useAppSelector(({ recording }) => recording.flight?.id);
  const kind = useAppSelector(({ recording }) => recording.flight?.kind);
  const recovering = useAppSelector(({ recording }) => recording.recovering);

  useEffect(() => {
    if (recovering || !navigationRef.isReady()) return;
    const names = navigationRef.getRootState()?.routes.map(({ name }) => name) ?? [];
    if (id && kind && BEFORE_FLIGHT.includes(names.at(-1) ?? "")) {
      navigationRef.reset({ routes: [{ name: "Home" }, { name: flightScreenOf(kind) }] });
    }
    if (!id && names.some((name) => IN_FLIGHT.includes(name))) {
      navigationRef.reset({ routes: [{ name: "Home" }] });
    }
  }, [id, kind, recovering]);
}
