import { range } from "d3-array";
import { parse } from "react-native-svg";
import { buildChartData } from "../../../dev/fixtures/chart";
import { buildCountrySeries, buildSeries } from "../../../dev/fixtures/series";
import { LIGHT_COLORS } from "../../theme/colors";
import { EU_COUNTRIES } from "../series/countries";
import { fromEpochDay } from "./days";
import { renderChart } from "./renderChart";

const OPTIONS = { width: 330, height: 236, colors: LIGHT_COLORS, pickedKeys: null, decimalSeparator: "dot" };
const TWO_MONTHS = { "2024-01": 1, "2024-02": 2 };

const renderFirstPanel = (...seriesList) => renderChart(buildChartData(seriesList), OPTIONS)[0].svg;
const collectTexts = (node) =>
  typeof node === "string" ? [node] : (node.children ?? node.props.children).flatMap(collectTexts);

it.each([
  ["one value", { "2024-01": 5 }],
  ["one annual value", { 2024: 5 }],
  ["a constant series", { "2024-01": 1.9558, "2024-02": 1.9558 }],
  ["annual zeros", { 2023: 0, 2024: 0 }],
  ["negative values", { "2024-01": -3, "2024-02": -1 }],
  ["negative bars", { 2023: -3, 2024: 1 }],
])("draws %s with finite, non-negative coordinates", (_name, valueByPeriod) => {
  const svg = renderFirstPanel(buildSeries(valueByPeriod));

  expect(svg).toContain('"#F07400"');
  expect(svg).not.toMatch(/NaN|Infinity|undefined|-\d/);
});

it("returns no image when every value is null", () => {
  expect(renderChart(buildChartData([buildSeries({ "2024-01": null })]), OPTIONS)).toEqual([]);
});

it("draws isolated values as dots without a line", () => {
  const svg = renderFirstPanel(buildSeries({ "2024-01": 1, "2024-02": null, "2024-03": 2 }));

  expect(svg).toContain('<circle cx="5" cy="209" r="2.6" fill="#F07400">');
  expect(svg).not.toContain("<path");
});

it("draws a policy rate as steps", () => {
  const series = buildSeries({ "2024-01-01": 1, "2024-01-02": 2, "2024-01-03": 2 }, { isPolicyRate: true });

  expect(renderFirstPanel(series)).toContain('d="M5,209H154V9H303V9"');
});

it("dashes projections", () => {
  const svg = renderFirstPanel(buildSeries({ "2026-12": 1, "2027-01": 2 }));

  expect(svg).toMatch(/<path d="M5,209L303,9"[^>]* stroke-dasharray="3 5"/);
});

it("fills the area under a single line with an opaque gradient", () => {
  const svg = renderFirstPanel(buildSeries(TWO_MONTHS));

  expect(svg).toContain('<path d="M5,209L303,9V209H5Z" fill="url(#chart-area)">');
  expect(svg).not.toContain("stop-opacity");
});

it("fills across a gap that is narrower than a pixel", () => {
  const entries = range(3_000).map((day) => [fromEpochDay(day), day === 1_500 ? null : day]);

  const paths = [...renderFirstPanel(buildSeries(Object.fromEntries(entries))).matchAll(/<path d="([^"]+)"/g)];

  const [areaPartCount, linePartCount] = paths.map(([, path]) => path.match(/M/g).length);
  expect({ areaPartCount, linePartCount }).toEqual({ areaPartCount: 1, linePartCount: 2 });
});

it("fills no area in a comparison", () => {
  expect(renderFirstPanel(buildCountrySeries("DE", TWO_MONTHS), buildCountrySeries("FR", TWO_MONTHS))).not.toContain(
    "url(",
  );
});

it("draws the picked series of a large comparison above the grey ones", () => {
  const seriesList = EU_COUNTRIES.slice(0, 7).map(({ code }, index) =>
    buildCountrySeries(code, { "2024-01": 0, "2024-02": index }),
  );

  const strokes = [...renderFirstPanel(...seriesList).matchAll(/<path[^>]* stroke="(#\w+)"/g)].map((match) => match[1]);

  expect(strokes).toEqual([...Array(5).fill(LIGHT_COLORS.seriesMuted), "#1B6FD6", "#F07400"]);
});

it("keeps markup in a unit as text", () => {
  const svg = renderFirstPanel(
    buildCountrySeries("DE", TWO_MONTHS),
    buildSeries(TWO_MONTHS, { unit: "<g>R&D]]></g>" }),
  );

  expect(collectTexts(parse(svg)).join("")).toContain("% year on year<g>R&D]]></g>");
});

it("shortens a unit that would reach the other axis' title", () => {
  const svg = renderFirstPanel(
    buildCountrySeries("DE", TWO_MONTHS),
    buildSeries(TWO_MONTHS, { unit: "x".repeat(200) }),
  );

  expect(collectTexts(parse(svg)).at(-1)).toBe(`${"x".repeat(22)}…`);
});
