import { act, screen } from "@testing-library/react-native";
import { processColor } from "react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { DRAWING_SIZE, PROJECTION } from "../../src/modules/map/geometry";
import { LIGHT_COLORS } from "../../src/theme/colors";
import { pressControl, setUpApp } from "../support/appHarness";

const ROME = [12.6, 41.9];

const app = setUpApp();

async function tapMap(coordinates) {
  const scale = screen.getByTestId("svg-map", { includeHiddenElements: true }).props.height / DRAWING_SIZE.height;
  const [x, y] = PROJECTION(coordinates).map((position) => position * scale);
  await act(async () => fireGestureHandler(getByGestureTestId("map-tap"), [{ state: State.ACTIVE, x, y }]));
}

it("check 11: the map colours the countries in 5 classes, and a tap shows a country's value", async () => {
  await app.start();
  await pressControl("button", "Government finance");
  await pressControl("button", "Government debt");
  await pressControl("button", "By country");

  const countries = await screen.findAllByTestId(/^map-shape-[A-Z]{2}$/, { includeHiddenElements: true });
  const countryCountsByClass = LIGHT_COLORS.mapClasses.map(
    (color) => countries.filter(({ props }) => props.fill.payload === processColor(color)).length,
  );
  expect(countryCountsByClass).toEqual([5, 5, 6, 5, 6]);

  await tapMap(ROME);
  expect(screen.getByRole("status", { name: "Italy" })).toHaveTextContent(
    ["Italy", "110.7%", "Q4 2026", "13th of 27"].join(""),
  );
});
