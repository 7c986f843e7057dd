import { useEffect } from "react";

import { useLoaded } from "@/hooks/useLoaded";
import { location } from "@/platform/location";
import { notifications } from "@/platform/notifications";
import { system } from "@/platform/system";
import { watchVisibility } from "@/platform/visibility";

async function checkReadiness() {
  const [access, notificationPermission, batteryRestricted] = await Promise.all([
    location.access(),
    notifications.permission(),
    system.isBatteryRestricted(),
  ]);
  return { access, notificationPermission, batteryRestricted };
}

export type Readiness = Awaited<ReturnType<typeof checkReadiness>>;

/** What the system allows, checked again whenever the pilot comes back from its settings. */
export function useReadiness(): { readiness: Readiness | undefined; recheck: () => void } {
  const { data, reload } = useLoaded(checkReadiness);
  useEffect(() => watchVisibility((visible) => visible && reload()), [reload]);
  return { readiness: data, recheck: reload };
}
