import { i18n } from "@packages/i18n/i18n";
import { I18nextProvider } from "react-i18next";
import { View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider } from "react-redux";

import { RootNavigator } from "@/navigation/RootNavigator";
import { store } from "@/store/store";
import { Contained, ContainedOverlay } from "../common/Contained";
import { AlertCards } from "./AlertCards";
import { NoticeBar } from "./NoticeBar";
import { ThemeRoot } from "./ThemeRoot";
import { useStartup } from "./useStartup";

export function App() {
  const startup = useStartup();
  if (startup === "starting") return null;

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <Provider store={store}>
        <I18nextProvider i18n={i18n}>
          <SafeAreaProvider>
            <ThemeRoot>
              <AlertCards>
                <View className="flex-1">
                  <Contained>
                    <RootNavigator
                      key={startup}
                      storageFault={startup === "ready" ? null : startup}
                    />
                  </Contained>
                  <ContainedOverlay>
                    <NoticeBar />
                  </ContainedOverlay>
                </View>
              </AlertCards>
            </ThemeRoot>
          </SafeAreaProvider>
        </I18nextProvider>
      </Provider>
    </GestureHandlerRootView>
  );
}
