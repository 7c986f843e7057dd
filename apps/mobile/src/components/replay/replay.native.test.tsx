import { writeIgc } from "@packages/domain/igc/writeIgc";
import { scriptedTrack } from "@packages/domain/testing/scriptedTrack";
import { i18n } from "@packages/i18n/i18n";
import { NavigationContainer, NavigationRouteContext } from "@react-navigation/native";
import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { Portal } from "react-native-paper";
import { Provider } from "react-redux";

import { files } from "@/platform/files";
import { logbookRepository } from "@/repositories/logbookRepository";
import { importFiles } from "@/store/logbook/importFiles";
import { startStore, store } from "@/store/store";
import { layOut } from "@/testing/layOut";
import { ReplayPage } from "./ReplayPage";

jest.mock("expo-location", () => ({
  ...jest.requireActual("expo-location"),
  hasStartedLocationUpdatesAsync: async () => false,
}));

const PATIENT = { timeout: 30_000 };
const GLIDE = { sec: 120, kmh: 36, climbMs: -1 };
const THERMAL = { sec: 120, kmh: 36, climbMs: 2, turnDegS: 18 };

test("a flight replays on the map, in 3D and in the cockpit, and is shared", async () => {
  await startStore();
  const igc = writeIgc(scriptedTrack([GLIDE, THERMAL, GLIDE]), { kind: "flight" });
  const bytes = new TextEncoder().encode(igc);
  const read = async () => bytes;
  await importFiles([{ name: "a.igc", sizeBytes: bytes.length, read, readPart: read }], () => true);
  const [{ id }] = await logbookRepository.list();
  render(
    <GestureHandlerRootView>
      <Provider store={store}>
        <I18nextProvider i18n={i18n}>
          <NavigationContainer>
            <NavigationRouteContext value={{ key: "a", name: "Replay", params: { flightId: id } }}>
              <Portal.Host>
                <ReplayPage />
              </Portal.Host>
            </NavigationRouteContext>
          </NavigationContainer>
        </I18nextProvider>
      </Provider>
    </GestureHandlerRootView>,
  );

  await waitFor(async () => {
    await layOut();
    expect(screen.getByTestId("replay.line.baro")).toBeTruthy();
  }, PATIENT);
  expect(screen.getByTestId("replay.line.gnss")).toBeTruthy();
  expect(screen.getAllByTestId("mlrn-line-layer").length).toBeGreaterThan(0);
  expect(screen.getByTestId("replay.stat.thermals")).toHaveTextContent(/1$/);
  fireEvent.press(screen.getByTestId("replay.nextThermal"));
  fireEvent(screen.getByTestId("replay.chart"), "accessibilityAction", {
    nativeEvent: { actionName: "increment" },
  });
  expect(screen.getByTestId("replay.motion")).toHaveTextContent(/\+\d\.\d\sm\/s/);

  fireEvent.press(screen.getByTestId("replay.view.scene"));
  await layOut();
  expect(screen.getByTestId("replay.scene.track").props.d).toMatch(/\dL/);

  fireEvent.press(screen.getByTestId("replay.view.cockpit"));
  await waitFor(async () => {
    await layOut();
    expect(screen.getByTestId("tile.gnssAlt")).toHaveTextContent(/14\d\d/);
  }, PATIENT);

  const share = jest.spyOn(files, "share").mockResolvedValue();
  fireEvent.press(screen.getByTestId("replay.export"));
  await waitFor(() => expect(share).toHaveBeenCalled(), PATIENT);
  expect(share.mock.lastCall[0].name).toBe("a.igc");
}, 120_000);
