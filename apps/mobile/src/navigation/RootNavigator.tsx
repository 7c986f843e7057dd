import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useMemo } from "react";
import { Portal } from "react-native-paper";

import { Contained, ContainedOverlay } from "@/components/common/Contained";
import { RecordingFlow } from "@/components/fly/RecordingFlow";
import { StorageFaultPage } from "@/components/root/StorageFaultPage";
import type { StorageFault } from "@/components/root/useStartup";
import { useColors, useScheme } from "@/theme/theme";
import { Home } from "./Home";
import { linking } from "./linking";
import { navigationRef } from "./navigationRef";
import { SCREENS } from "./screens";

const Stack = createNativeStackNavigator();

function useNavigationTheme(): Theme {
  const base = useScheme() === "dark" ? DarkTheme : DefaultTheme;
  const { ground, surface, ink, line, accentInk } = useColors();
  return useMemo(
    () => ({
      ...base,
      colors: {
        ...base.colors,
        background: ground,
        card: surface,
        text: ink,
        border: line,
        primary: accentInk,
      },
    }),
    [base, ground, surface, ink, line, accentInk],
  );
}

export function RootNavigator({ storageFault }: { storageFault: StorageFault | null }) {
  const screens = Object.entries(SCREENS).filter(
    ([, screen]) => !storageFault || screen.needsNoStorage,
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={useNavigationTheme()}
      linking={linking}
      documentTitle={{ enabled: false }}
    >
      <Portal.Host>
        <Stack.Navigator
          screenOptions={{ headerShown: false }}
          screenLayout={({ children }) => <Contained>{children}</Contained>}
        >
          <Stack.Screen name="Home">
            {() => (storageFault ? <StorageFaultPage fault={storageFault} /> : <Home />)}
          </Stack.Screen>
          {screens.map(([name, { page, noSwipeBack }]) => (
            <Stack.Screen
              key={name}
              name={name}
              component={page}
              options={{ gestureEnabled: !noSwipeBack }}
            />
          ))}
        </Stack.Navigator>
        {!storageFault && (
          <ContainedOverlay>
            <RecordingFlow />
          </ContainedOverlay>
        )}
      </Portal.Host>
    </NavigationContainer>
  );
}
