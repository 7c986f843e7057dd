import { useRoute } from "@react-navigation/native";

import type { Routes } from "./routes";

export function useRouteParams<Name extends keyof Routes>(): Routes[Name] {
  return useRoute<{ key: string; name: Name; params: Routes[Name] }>().params;
}
