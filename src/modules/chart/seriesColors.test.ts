import { buildChartData } from "../../../dev/fixtures/chart";
import { buildCountrySeries } from "../../../dev/fixtures/series";
import { assignSeriesColors, togglePick } from "./seriesColors";

const COLORS = { series: ["orange", "blue", "green", "purple", "pink", "olive"] };

const buildData = (valueByArea, overrides) =>
  buildChartData(
    Object.entries(valueByArea).map(([code, value]) =>
      buildCountrySeries(code, { "2026-01": value }, { key: code, ...overrides }),
    ),
  );
const getColors = (data, pickedKeys) => Object.fromEntries(assignSeriesColors(data, pickedKeys, COLORS));

const SEVEN_SERIES = buildData({ MT: null, AT: 3, DE: 2, EE: 9, FR: 1, IT: 4, U2: 5 });

it("colours up to six series in order, whatever was picked", () => {
  expect(getColors(buildData({ DE: 1, FR: 2 }), ["FR"])).toEqual({ DE: "orange", FR: "blue" });
});

it("picks the euro area, the highest and the lowest of more than six series", () => {
  expect(getColors(SEVEN_SERIES, null)).toEqual({ U2: "orange", EE: "blue", FR: "green" });
});

it("ranks amounts in domestic currency within each currency", () => {
  const data = buildData({ AT: 3, BE: 4, DE: 9, ES: 6, FI: 2, FR: 8, HU: 900 }, { currency: "XDC" });

  expect(Object.keys(getColors(data, null))).toEqual(["DE", "FI", "HU"]);
});

it("keeps the other colours when a pick is cleared", () => {
  expect(getColors(SEVEN_SERIES, togglePick(SEVEN_SERIES, null, "U2"))).toEqual({ EE: "blue", FR: "green" });
});

it("gives a new pick the colour of a series that was removed", () => {
  expect(getColors(SEVEN_SERIES, togglePick(SEVEN_SERIES, ["ES", "DE"], "IT"))).toEqual({ IT: "orange", DE: "blue" });
});

it("refuses a seventh pick", () => {
  expect(togglePick(SEVEN_SERIES, ["MT", "AT", "DE", "EE", "FR", "IT"], "U2")).toBeNull();
});
