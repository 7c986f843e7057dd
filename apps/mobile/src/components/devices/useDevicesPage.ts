import { advertisesGlasses, PROFILES } from "@packages/domain/device/profiles";
import { SECOND_MS } from "@packages/domain/time/durations";
import type { FoundDevice } from "@packages/platform/bluetooth";
import { useEffect, useState } from "react";
import { useDispatch } from "react-redux";

import { useAppVisible } from "@/hooks/useAppVisible";
import { useLoaded } from "@/hooks/useLoaded";
import { usePreference } from "@/hooks/usePreference";
import { bluetooth } from "@/platform/bluetooth";
import { requestBluetoothPermission } from "@/platform/bluetoothPermission";
import { pairedPreference } from "@/store/devices/devicePreferences";
import { devicesScreenChanged } from "@/store/devices/devicesSlice";

/** Some instruments advertise only every five seconds. */
const SCAN_MS = 20 * SECOND_MS;

function looksLikeInstrument({ services, makerData }: FoundDevice): boolean {
  return advertisesGlasses(makerData) || PROFILES.some(({ service }) => services.includes(service));
}

export function useDevicesPage() {
  const dispatch = useDispatch();
  const visible = useAppVisible();
  const { data: state, reload } = useLoaded(bluetooth.state);
  const [paired, setPaired] = usePreference(pairedPreference);
  const [scanning, setScanning] = useState(false);
  const [found, setFound] = useState<FoundDevice[]>([]);

  useEffect(() => {
    if (!visible) return;
    reload();
    dispatch(devicesScreenChanged(true));
    return () => void dispatch(devicesScreenChanged(false));
  }, [dispatch, reload, visible]);

  useEffect(() => {
    if (!scanning) return;
    const stop = bluetooth.scan((device) => {
      if (!device.name && !looksLikeInstrument(device)) return;
      setFound((known) => (known.some(({ id }) => id === device.id) ? known : [...known, device]));
    });
    const timer = setTimeout(() => setScanning(false), SCAN_MS);
    return () => {
      clearTimeout(timer);
      stop();
    };
  }, [scanning]);

  const without = (id: string) => paired.filter((device) => device.id !== id);

  return {
    state,
    paired,
    scanning,
    found: found
      .filter(({ id }) => !paired.some((device) => device.id === id))
      .sort((a, b) => Number(looksLikeInstrument(b)) - Number(looksLikeInstrument(a))),

    async toggleScan() {
      if (scanning) return setScanning(false);
      await requestBluetoothPermission?.();
      reload();
      setScanning((await bluetooth.state()) === "on");
    },
    pair({ id, name }: FoundDevice) {
      setScanning(false);
      setPaired([...paired, { id, name: name || id, type: null, lastSeen: null }]);
    },
    prefer: (id: string) =>
      setPaired([...paired.filter((device) => device.id === id), ...without(id)]),
    forget: (id: string) => setPaired(without(id)),
  };
}
