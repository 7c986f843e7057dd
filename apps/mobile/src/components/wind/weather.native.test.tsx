import { stationAt } from "@packages/domain/wind/testing/stations";
import { i18n } from "@packages/i18n/i18n";
import { NavigationContainer } from "@react-navigation/native";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { I18nextProvider } from "react-i18next";
import { Portal } from "react-native-paper";
import { Provider } from "react-redux";

import { api } from "@/api/client";
import { startStore, store } from "@/store/store";
import { WeatherPage } from "./WeatherPage";

const PATIENT = { timeout: 30_000 };

test("a build without a server says so, and shows wind once the pilot names one", async () => {
  const asked: string[] = [];
  api.defaults.adapter = async (config) => {
    asked.push(api.getUri(config));
    const data = config.url === "/wind/feeds" ? [] : [stationAt(Date.now())];
    return { status: 200, statusText: "", headers: {}, config, data };
  };
  await startStore();
  render(
    <Provider store={store}>
      <NavigationContainer>
        <I18nextProvider i18n={i18n}>
          <Portal.Host>
            <WeatherPage />
          </Portal.Host>
        </I18nextProvider>
      </NavigationContainer>
    </Provider>,
  );

  await screen.findByText("No server is set", {}, PATIENT);
  expect(asked).toEqual([]);
  fireEvent.press(screen.getByText("Set the server"));
  fireEvent.changeText(await screen.findByTestId("server.address"), "http://127.0.0.1:9");
  fireEvent.press(screen.getByText("Save"));

  expect(await screen.findByTestId("wind.row", {}, PATIENT)).toHaveTextContent(
    /Station A.*14gust 22/,
  );
  expect(asked).toContain("http://127.0.0.1:9/wind?bbox=-19,27,18,50");
}, 120_000);
