import { editedLayout } from "@packages/domain/layout/history";
import { scriptedTrack } from "@packages/domain/testing/scriptedTrack";
import { initialTracker, stepTracker } from "@packages/domain/tracker/tracker";
import { EMPTY_TRAIL, extendTrail } from "@packages/domain/tracker/trail";
import { i18n, switchLanguage } from "@packages/i18n/i18n";
import { NavigationContainer } from "@react-navigation/native";
import { act, fireEvent, render, renderHook, screen } from "@testing-library/react-native";
import { watchHeadingAsync } from "expo-location";
import { Orientation } from "expo-screen-orientation";
import { Profiler } from "react";
import { I18nextProvider } from "react-i18next";
import { AppState } from "react-native";
import { Provider } from "react-redux";

import { InstrumentSourceContext } from "@/instruments/source";
import { store } from "@/store/store";
import { EditableGrid } from "../layout/EditableGrid";
import { useTileEditing } from "../layout/useTileEditing";
import { TileGrid } from "./TileGrid";
import { cockpitTiles } from "./tiles";
import { useMapSource } from "./tiles/useMapSource";

let mockOrientation = Orientation.PORTRAIT_UP;
jest.mock("expo-screen-orientation", () => ({
  Orientation: jest.requireActual("expo-screen-orientation/build/ScreenOrientation.types")
    .Orientation,
  getOrientationAsync: async () => mockOrientation,
  addOrientationChangeListener: () => ({ remove() {} }),
}));
jest.mock("expo-location", () => ({
  ...jest.requireActual("expo-location"),
  watchHeadingAsync: jest.fn(),
}));

const appStateListeners = new Set();
AppState.addEventListener = (_type, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
};

const GRID = { width: 350, height: 640 };
const FIXES = scriptedTrack([
  { sec: 50, kmh: 36, climbMs: -1, headingDeg: 90 },
  { sec: 5, kmh: 45, climbMs: -1 },
]);

function flownSource(live) {
  const listeners = new Set();
  let flown = 0;
  let now = {
    flight: { origin: "recorded" },
    tracker: initialTracker("flight"),
    trail: EMPTY_TRAIL,
  };
  return {
    live,
    read: () => now,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    flyTo(second) {
      for (; flown <= second; flown++) {
        const tracker = stepTracker(now.tracker, FIXES[flown]).state;
        now = { ...now, tracker, trail: extendTrail(now.trail, tracker) };
        for (const listener of listeners) listener();
      }
    },
  };
}

function show(source, children) {
  return render(
    <Provider store={store}>
      <NavigationContainer>
        <I18nextProvider i18n={i18n}>
          <InstrumentSourceContext value={source}>{children}</InstrumentSourceContext>
        </I18nextProvider>
      </NavigationContainer>
    </Provider>,
  );
}

const pageOf = (...types) => ({
  tiles: types.map((type, row) => ({ type, x: 0, y: 2 * row, w: 4, h: 2 })),
});

const Editor = () => <EditableGrid editing={useTileEditing()} grid={GRID} />;

beforeAll(() => switchLanguage("en"));

test("a fix renders only tiles whose shown value changed, and none of a hidden page", () => {
  const source = flownSource(false);
  source.flyTo(45);
  const rendered = new Set();
  const grids = [["speed"], ["wind"], ["airtime"], ["radar"], ["radar", "resting"]];
  show(
    source,
    grids.map(([type, shown]) => (
      <Profiler key={shown ?? type} id={shown ?? type} onRender={(id) => rendered.add(id)}>
        <TileGrid page={pageOf(type)} shown={shown} {...GRID} />
      </Profiler>
    )),
  );

  rendered.clear();
  act(() => source.flyTo(50));
  expect([...rendered]).toEqual(["radar"]);
  act(() => source.flyTo(51));
  expect([...rendered]).toEqual(["radar", "speed"]);
  expect(screen.getByTestId("value.speed")).toHaveTextContent("45");
});

test("a tile that throws, and one of unknown type, leave the others working", () => {
  const logged = jest.spyOn(console, "error").mockImplementation(() => {});
  const Glide = cockpitTiles.glide.component;
  const broken = jest.spyOn(cockpitTiles.glide, "component").mockImplementation(() => {
    throw new Error("broken");
  });
  const source = flownSource(false);
  source.flyTo(45);
  show(source, <TileGrid page={pageOf("glide", "constructor", "speed")} {...GRID} />);
  expect(screen.getByTestId("tile.constructor")).toHaveTextContent(/Needs a newer app/);
  expect(screen.getByTestId("value.speed")).toHaveTextContent("36");

  broken.mockImplementation(Glide);
  logged.mockRestore();
  fireEvent.press(screen.getByText("Failed. Tap to retry"));
  expect(screen.getByTestId("value.glide")).toHaveTextContent("10.0");
});

test("the puck follows the track, then the compass, which stops with the screen", async () => {
  const remove = jest.fn();
  watchHeadingAsync.mockResolvedValue({ remove });
  mockOrientation = Orientation.LANDSCAPE_RIGHT;
  const source = flownSource(true);
  source.flyTo(45);
  show(source, <TileGrid page={pageOf("radar", "map")} {...GRID} />);
  await act(async () => {});
  const expectTurn = (rotate) => {
    for (const puck of screen.getAllByTestId("cockpit.puck")) {
      expect(puck).toHaveStyle({ transform: [{ rotate }] });
    }
  };
  expectTurn("90deg");

  expect(watchHeadingAsync).toHaveBeenCalledTimes(1);
  const [[report]] = watchHeadingAsync.mock.calls;
  act(() => report({ trueHeading: -1, magHeading: 300 }));
  expectTurn("30deg");
  act(() => report({ trueHeading: -3, magHeading: 1 }));
  expectTurn("87deg");

  AppState.currentState = "background";
  await act(async () => {
    for (const listener of [...appStateListeners]) listener("background");
  });
  expect(remove).toHaveBeenCalledTimes(1);
  AppState.currentState = "active";
});

test("a screen reader can move and resize a tile", async () => {
  show(flownSource(false), <Editor />);
  for (const actionName of ["right", "taller"]) {
    const tile = screen.getByLabelText(/^Vario, column/);
    await act(async () => fireEvent(tile, "accessibilityAction", { nativeEvent: { actionName } }));
  }
  expect(screen.getByLabelText("Vario, column 2, row 2, 2 by 3")).toBeTruthy();
  expect(editedLayout(store.getState().layout.history).pages[0].tiles).toHaveLength(9);
});

test.each([
  ["at the usual zoom, every third fix", 9, [10, 10, 10, 13, 13, 13, 16]],
  ["zoomed in, every fix", 2, [10, 11, 12, 13, 14, 15, 16]],
  ["zoomed far out, every five seconds", 200, [10, 10, 10, 10, 10, 15, 15]],
])("the map is given, %s", (_when, metresPerDp, expected) => {
  const source = flownSource(true);
  source.flyTo(10);
  const { result } = renderHook(() => useMapSource(metresPerDp, false), {
    wrapper: ({ children }) => (
      <Provider store={store}>
        <InstrumentSourceContext value={source}>{children}</InstrumentSourceContext>
      </Provider>
    ),
  });
  const shown = expected.map((_, later) => {
    source.flyTo(10 + later);
    return (result.current.read().tracker.fix.t - FIXES[0].t) / 1000;
  });
  expect(shown).toEqual(expected);
});
