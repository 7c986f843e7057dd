import { StatusBar } from "expo-status-bar";
import { vars } from "nativewind";
import { type ReactNode, useMemo } from "react";
import { useColorScheme, View } from "react-native";
import { configureFonts, MD3DarkTheme, MD3LightTheme, PaperProvider } from "react-native-paper";

import { usePreference } from "@/hooks/usePreference";
import { themePreference } from "@/store/preferences/appPreferences";
import palette from "@/theme/palette.json";
import { FONTS, type Scheme, SchemeContext } from "@/theme/theme";

function paperTheme(scheme: Scheme) {
  const base = scheme === "dark" ? MD3DarkTheme : MD3LightTheme;
  const colors = palette[scheme];
  return {
    ...base,
    fonts: configureFonts({ config: { fontFamily: FONTS.normal } }),
    colors: {
      ...base.colors,
      primary: colors.accent,
      surface: colors.surface,
      surfaceVariant: colors.raised,
      onSurface: colors.ink,
      error: colors.danger,
      backdrop: colors.scrim,
    },
  };
}

function colorVariables(scheme: Scheme) {
  const entries = Object.entries(palette[scheme]).map(([name, color]) => [`--${name}`, color]);
  return vars(Object.fromEntries(entries));
}

export function ThemeRoot({ children }: { children: ReactNode }) {
  const [choice] = usePreference(themePreference);
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = choice === "system" ? systemScheme : choice;
  const paper = useMemo(() => paperTheme(scheme), [scheme]);
  const variables = useMemo(() => colorVariables(scheme), [scheme]);

  return (
    <SchemeContext value={scheme}>
      <View className="flex-1" style={variables}>
        <StatusBar style={scheme === "dark" ? "light" : "dark"} />
        <PaperProvider theme={paper}>{children}</PaperProvider>
      </View>
    </SchemeContext>
  );
}
