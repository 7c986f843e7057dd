import { NavigationContainer } from "@react-navigation/native";
import { configureStore } from "@reduxjs/toolkit";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Provider } from "react-redux";

import { GeoLayer } from "./GeoLayer";
import { MapView } from "./MapView";

jest.mock("./Credits", () => ({ Credits: () => null }));

test("tiles and layers go beneath their levels' ceilings", () => {
  const preferences = {
    "maps.style": '"terrain"',
    "maps.provider": JSON.stringify({ origin: "http://localhost", token: "pk" }),
  };
  render(
    <Provider store={configureStore({ reducer: () => ({ preferences }) })}>
      <NavigationContainer>
        <MapView camera={{ center: { lat: 46, lon: 7 } }}>
          <GeoLayer
            id="track"
            data={{ type: "LineString", coordinates: [] }}
            layers={[{ type: "line" }]}
          />
        </MapView>
      </NavigationContainer>
    </Provider>,
  );
  fireEvent(screen.getByTestId("map.canvas-view"), "layout");
  expect(screen.getByTestId("mlrn-hillshade-layer").props).toMatchObject({
    source: "elevation",
    beforeId: "ceiling-base",
  });
  expect(screen.getByTestId("mlrn-line-layer").props).toMatchObject({
    source: "track",
    beforeId: "ceiling-lines",
  });
});
