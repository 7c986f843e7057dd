import { i18n, switchLanguage } from "@packages/i18n/i18n";
import { NavigationContainer } from "@react-navigation/native";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { I18nextProvider } from "react-i18next";
import { Linking } from "react-native";
import { Provider } from "react-redux";

import { bluetooth } from "@/platform/bluetooth";
import { store } from "@/store/store";
import { DevicesPage } from "./DevicesPage";

jest.mock("@/platform/bluetooth", () => ({
  bluetooth: { state: async () => "denied", scan: jest.fn() },
}));
jest.mock("@/platform/bluetoothPermission", () => ({
  requestBluetoothPermission: async () => false,
}));

test("with Bluetooth denied, Devices warns, links to the settings and does not scan", async () => {
  await switchLanguage("en");
  render(
    <Provider store={store}>
      <NavigationContainer>
        <I18nextProvider i18n={i18n}>
          <DevicesPage />
        </I18nextProvider>
      </NavigationContainer>
    </Provider>,
  );
  await act(async () => fireEvent.press(screen.getByTestId("devices.scan")));
  expect(screen.getByTestId("devices.bluetooth.denied")).toHaveTextContent(/may not use Bluetooth/);
  expect(bluetooth.scan).not.toHaveBeenCalled();

  fireEvent.press(screen.getByText("Open settings"));
  expect(Linking.openSettings).toHaveBeenCalled();
});
