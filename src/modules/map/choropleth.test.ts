import { buildCountrySeries } from "../../../dev/fixtures/series";
import { LIGHT_COLORS } from "../../theme/colors";
import { buildSelectionData } from "../selection/selectionData";
import { EU_COUNTRIES } from "../series/countries";
import { buildChoropleth, getMapCaption } from "./choropleth";
import { buildMapDrawing } from "./drawing";
import { buildLegend } from "./legend";
import { renderMapSvg } from "./mapSvg";
import { listMapPeriods } from "./mapValues";
import { describeRank } from "./ranking";

function buildData(valuesByArea, { range = "Max", overridesByArea = {} } = {}) {
  const seriesList = Object.entries(valuesByArea).map(([areaCode, valueByPeriod]) =>
    buildCountrySeries(areaCode, valueByPeriod, overridesByArea[areaCode]),
  );
  return buildSelectionData(seriesList, { range, transformation: "level" }, "2027-01-08");
}

function listRows(data, mapPeriod = null) {
  return buildChoropleth(data, mapPeriod).ranking.map(({ areaCode, value, note }) =>
    `${areaCode} ${value} ${note}`.trim(),
  );
}

function buildRankingOf(valueByArea) {
  const entries = Object.entries(valueByArea).map(([areaCode, value]) => [areaCode, { "2026-11": value }]);
  return buildChoropleth(buildData(Object.fromEntries(entries)), null).ranking;
}

describe("countries whose latest periods differ", () => {
  const data = buildData({
    DE: { "2025-Q4": 62, "2026-Q1": 63, "2026-Q2": 64 },
    FR: { "2025-Q3": 112, "2026-Q1": 114 },
    MT: { "2026-Q2": null, "2026-Q3": null },
  });
  const choropleth = buildChoropleth(data, null);

  it("names the newest period in the caption", () => {
    expect(getMapCaption(data, null)).toBe("% year on year · 3 EU countries · latest, Q2 2026");
  });

  it("shows the period of an older value", () => {
    expect(listRows(data)).toEqual(["FR 114 Q1 2026", "DE 64"]);
  });

  it("draws a country with only nulls in grey", () => {
    const { landShapes, overlayShapes } = buildMapDrawing(choropleth, LIGHT_COLORS);
    const fillById = Object.fromEntries([...landShapes, ...overlayShapes].map(({ id, fill }) => [id, fill]));

    expect(fillById).toMatchObject({ DE: "#FFE3C2", FR: "#853500", MT: "#B4B8BE", "MT-marker": "#B4B8BE" });
  });

  it("explains grey in the legend", () => {
    expect(buildLegend(choropleth, LIGHT_COLORS, "dot")).toEqual([
      { label: "64.0", color: "#FFE3C2" },
      { label: "114.0", color: "#853500" },
      { label: "No data", color: "#B4B8BE" },
    ]);
  });

  it("exports one path for the other land, each state and each marker", () => {
    const markup = renderMapSvg(buildMapDrawing(choropleth, LIGHT_COLORS), { width: 400, height: 400 });

    expect(markup.match(/<path fill="#\w{6}"[^>]* d="M[\d.,MLZ-]+"/g)).toHaveLength(30);
  });

  it("carries no older value into a chosen period", () => {
    expect(listRows(data, "2025-Q4")).toEqual(["DE 62"]);
  });

  it("names a chosen period in the caption", () => {
    expect(getMapCaption(data, "2026-Q1")).toBe("% year on year · 3 EU countries · Q1 2026");
  });

  it.each(["2019-Q1", "2026-01"])("falls back on the latest values for the unknown period %s", (mapPeriod) => {
    expect(buildChoropleth(data, mapPeriod).period).toBe("2026-Q2");
  });

  it("lists the periods in which any country has a value", () => {
    expect(listMapPeriods(data)).toEqual(["2025-Q3", "2025-Q4", "2026-Q1", "2026-Q2"]);
  });
});

describe("projections", () => {
  const data = buildData({ DE: { 2026: 1, 2027: 2 }, FR: { 2027: 3 } });

  it("are not the latest values", () => {
    expect(listRows(data)).toEqual(["DE 1"]);
  });

  it("are named in the caption when chosen", () => {
    expect(getMapCaption(data, "2027")).toBe("% year on year · 2 EU countries · forecast, 2027");
  });

  it("are shown when there is nothing else", () => {
    expect(listRows(buildData({ DE: { 2027: 2 }, FR: { 2027: 3 } }))).toEqual(["FR 3", "DE 2"]);
  });
});

describe("a custom range", () => {
  const valuesByArea = { DE: { 2020: 1, 2025: 2 }, FR: { 2020: 3, 2025: 4 } };

  it("does not call its last period the latest", () => {
    const data = buildData(valuesByArea, { range: { start: "2019-01-01", end: "2021-12-31" } });

    expect(getMapCaption(data, null)).toBe("% year on year · 2 EU countries · 2020");
  });

  it("gives no map when it is empty", () => {
    const data = buildData(valuesByArea, { range: { start: "2001-01-01", end: "2002-12-31" } });

    expect(buildChoropleth(data, null)).toBeNull();
  });
});

describe("the euro area", () => {
  const countries = { DE: { "2026-08": 1 }, FR: { "2026-08": 3 } };

  it("is a row with no rank and no class", () => {
    expect(buildRankingOf({ DE: 1, U2: 2, FR: 3 })).toMatchObject([
      { name: "France", rank: 1, colorIndex: 4 },
      { name: "Euro area", rank: null, colorIndex: null },
      { name: "Germany", rank: 2, colorIndex: 0 },
    ]);
  });

  it("shows the map's period although it has a later one", () => {
    expect(listRows(buildData({ ...countries, U2: { "2026-08": 2, "2026-12": 9 } }))).toEqual(["FR 3", "U2 2", "DE 1"]);
  });

  it("is the composition with the later figure", () => {
    const data = buildData({ ...countries, I10: { "2026-07": 2.5 }, I9: { "2026-08": 2 } });

    expect(listRows(data)).toEqual(["FR 3", "I9 2", "DE 1"]);
  });

  it("is left out when its series is another indicator", () => {
    const overridesByArea = { U2: { key: "BSI.M.U2.Y.V.M30", datasetId: "BSI" } };

    expect(listRows(buildData({ ...countries, U2: { "2026-08": 2 } }, { overridesByArea }))).toEqual(["FR 3", "DE 1"]);
  });
});

describe("the ranking", () => {
  const describeRanks = (ranking) => ranking.map((row) => describeRank(row, ranking));

  it("gives values that read the same one rank", () => {
    const ranking = buildRankingOf({ IT: 3, DE: 2.14, FR: 2.06, ES: 1 });

    expect(describeRanks(ranking)).toEqual(["1st of 4", "joint 2nd of 4", "joint 2nd of 4", "4th of 4"]);
  });

  it("writes English ordinals", () => {
    const ranking = buildRankingOf(Object.fromEntries(EU_COUNTRIES.map(({ code }, index) => [code, index])));

    expect(describeRanks(ranking)).toEqual(
      expect.arrayContaining(["3rd of 27", "11th of 27", "13th of 27", "21st of 27", "22nd of 27"]),
    );
  });

  it("notes a status other than Normal", () => {
    const overridesByArea = { FR: { observations: [{ period: "2026", value: 3, status: "P" }] } };

    expect(listRows(buildData({ DE: { 2026: 1 }, FR: {} }, { overridesByArea }))).toEqual(["FR 3 Provisional", "DE 1"]);
  });

  it("draws negative bars to the left of a shared zero", () => {
    expect(buildRankingOf({ DK: 1, DE: -1, FR: -3 }).map(({ bar }) => bar)).toEqual([
      { offset: 0.75, length: 0.25 },
      { offset: 0.5, length: 0.25 },
      { offset: 0, length: 0.75 },
    ]);
  });

  it("draws no bars when every value is zero", () => {
    expect(buildRankingOf({ DE: 0, FR: 0 })[0].bar).toEqual({ offset: 0, length: 0 });
  });
});

it("names the mapped indicator when the selection's title also names another", () => {
  const overridesByArea = { U2: { key: "HICP.M.U2.N.XEF000.4D0.ANR" } };
  const data = buildData({ U2: { 2026: 1 }, DE: { 2026: 2 }, FR: { 2026: 3 } }, { overridesByArea });

  expect(getMapCaption(data, null)).toBe("Inflation · % year on year · 2 EU countries · latest, 2026");
});

it("keeps the fraction of an amount in millions that has no decimals", () => {
  const format = { unitMultiplier: 6, decimals: 0 };
  const data = buildData({ CY: { 2025: 58.46 }, MT: { 2025: 0.4 } }, { overridesByArea: { CY: format, MT: format } });

  expect(listRows(data)).toEqual(["CY 58.46", "MT 0.4"]);
});
