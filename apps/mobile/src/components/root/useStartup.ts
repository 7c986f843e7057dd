import { Outfit_400Regular } from "@expo-google-fonts/outfit/400Regular";
import { Outfit_500Medium } from "@expo-google-fonts/outfit/500Medium";
import { Outfit_600SemiBold } from "@expo-google-fonts/outfit/600SemiBold";
import { Outfit_700Bold } from "@expo-google-fonts/outfit/700Bold";
import { InputError } from "@packages/domain/errors/inputError";
import { useFonts } from "expo-font";
import { useEffect, useState } from "react";

import { startStore } from "@/store/store";

export type StorageFault = "otherTab" | "failed" | "newer";

const FONT_FILES = { Outfit_400Regular, Outfit_500Medium, Outfit_600SemiBold, Outfit_700Bold };

export function useStartup(): "starting" | "ready" | StorageFault {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const [storage, setStorage] = useState<"starting" | "ready" | StorageFault>("starting");

  useEffect(() => {
    startStore(() => setStorage("otherTab")).then(
      () => setStorage("ready"),
      (error) => setStorage(error instanceof InputError ? "newer" : "failed"),
    );
  }, []);

  return fontsLoaded || fontError ? storage : "starting";
}
