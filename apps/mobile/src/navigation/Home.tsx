import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import Flag from "lucide-react-native/icons/flag";
import List from "lucide-react-native/icons/list";
import MapIcon from "lucide-react-native/icons/map";
import Navigation from "lucide-react-native/icons/navigation";
import Settings from "lucide-react-native/icons/settings";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Contained } from "@/components/common/Contained";
import { FlyPage } from "@/components/fly/FlyPage";
import { FlightsPage } from "@/components/logbook/FlightsPage";
import { MapsPage } from "@/components/maps/MapsPage";
import { OnboardingPage } from "@/components/onboarding/OnboardingPage";
import { SettingsPage } from "@/components/settings/SettingsPage";
import { TasksPage } from "@/components/tasks/TasksPage";
import { usePreference } from "@/hooks/usePreference";
import { onboardedPreference } from "@/store/preferences/appPreferences";
import { commonIds } from "@/testIds/common";
import { FONTS, useColors } from "@/theme/theme";
import type { TabRoutes } from "./routes";

const Tabs = createBottomTabNavigator<TabRoutes>();

const TABS = [
  { name: "fly", page: FlyPage, icon: Navigation },
  { name: "flights", page: FlightsPage, icon: List },
  { name: "tasks", page: TasksPage, icon: Flag },
  { name: "maps", page: MapsPage, icon: MapIcon },
  { name: "settings", page: SettingsPage, icon: Settings },
] as const;

const TAB_BAR_HEIGHT = 58;

export function Home() {
  const { t } = useTranslation();
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const [onboarded] = usePreference(onboardedPreference);
  if (!onboarded) return <OnboardingPage />;

  return (
    <Tabs.Navigator
      screenLayout={({ children }) => <Contained>{children}</Contained>}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelStyle: {
          fontFamily: FONTS.semibold,
          fontWeight: "normal",
          fontSize: 11,
          lineHeight: 16,
        },
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
      }}
    >
      {TABS.map(({ name, page, icon: Icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={page}
          options={{
            title: t(`tab.${name}`),
            tabBarButtonTestID: commonIds.tab(name),
            tabBarIcon: ({ color }) => <Icon size={22} color={color} />,
          }}
        />
      ))}
    </Tabs.Navigator>
  );
}
