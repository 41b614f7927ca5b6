import { buildChartLayout } from "../../../dev/fixtures/chart";
import { buildCountrySeries, buildSeries } from "../../../dev/fixtures/series";

const buildUnitSeries = (unit, overrides) =>
  buildSeries({ "2024-01": 1, "2024-02": 2 }, { key: `X.${unit}`, unit, ...overrides });
const buildAnnualSeries = (areaCodes) => areaCodes.map((code) => buildCountrySeries(code, { 2023: 85, 2024: 88 }));
const getShapes = (seriesList) => buildChartLayout(seriesList).panels[0].marks.map(({ shape }) => shape);

describe("bars", () => {
  it.each([
    [["AT", "BE", "DE", "FR"], "bars"],
    [["AT", "BE", "DE", "FR", "IT"], "line"],
  ])("draws the annual series of %j as %s", (areaCodes, expectedKind) => {
    expect(getShapes(buildAnnualSeries(areaCodes))[0].kind).toBe(expectedKind);
  });

  it("starts the axis at zero", () => {
    expect(buildChartLayout(buildAnnualSeries(["DE"])).panels[0].axes[0].scale.domain()).toEqual([0, 100]);
  });

  it("puts the bars of one year side by side", () => {
    const [first, second] = getShapes(buildAnnualSeries(["DE", "FR"]));

    expect(second.bars[0].x - first.bars[0].x).toBeCloseTo(44);
  });

  it("draws one bar per year where projections start", () => {
    const [{ bars }] = getShapes([buildSeries({ 2025: 1, 2026: 2, 2027: 3 })]);

    expect(bars.map(({ isProjection }) => isProjection)).toEqual([false, false, true]);
  });
});

describe("units", () => {
  it("gives two units an axis each, and each further unit its own panel", () => {
    const { panels } = buildChartLayout(["USD", "JPY", "GBP", "CHF"].map((unit) => buildUnitSeries(unit)));

    expect(panels.map(({ axes }) => axes.map(({ side, unit }) => `${side} ${unit}`))).toEqual([
      ["left USD", "right JPY"],
      ["right GBP"],
      ["right CHF"],
    ]);
  });

  it("draws 2,000 million at the height of 2 billion", () => {
    const millions = buildSeries({ "2024-01": 500, "2024-02": 2000 }, { baseUnit: "EUR", unitMultiplier: 6 });
    const billions = buildUnitSeries("EUR billion", { baseUnit: "EUR", unitMultiplier: 9 });

    const lastHeights = getShapes([millions, billions]).map(({ segments }) => segments[0].points[1].y);

    expect(lastHeights).toEqual([9, 9]);
  });

  it("gives each domestic currency its own axis", () => {
    const amount = { unit: "Domestic currency", currency: "XDC" };
    const { panels } = buildChartLayout(
      ["DE", "HU", "FR"].map((code) => buildCountrySeries(code, { 2024: 1 }, amount)),
    );

    expect(panels[0].axes.map(({ unit }) => unit)).toEqual(["EUR · Domestic currency", "Hungary · Domestic currency"]);
  });

  it("gives no axis to a unit that has no value in the range", () => {
    const { panels } = buildChartLayout([buildSeries({ "2024-01": null }), buildUnitSeries("JPY")]);

    expect(panels[0].axes.map(({ unit }) => unit)).toEqual(["JPY"]);
  });
});

it("draws 2023 in the middle of its year, inside the plot and apart from January 2023", () => {
  const layout = buildChartLayout([buildCountrySeries("DE", { 2023: 1 }), buildCountrySeries("FR", { "2023-01": 2 })]);

  const [yearX, januaryX] = layout.panels[0].marks.map(({ shape }) => shape.segments[0].points[0].x);

  expect([januaryX, yearX]).toEqual(layout.xScale.range());
});

describe("two percentage units", () => {
  function getDomains(maxRate) {
    const rate = buildSeries({ "2024-01": 0, "2024-02": maxRate }, { unit: "% per year", isPercentage: true });
    const { axes } = buildChartLayout([rate, buildCountrySeries("U2", { "2024-01": 1, "2024-02": 6 })]).panels[0];
    return axes.map(({ scale }) => scale.domain());
  }

  it("have one scale if their values are of similar size", () => {
    const [leftDomain, rightDomain] = getDomains(3);

    expect(leftDomain).toEqual(rightDomain);
  });

  it("keep their own scales if one would flatten the other", () => {
    const [leftDomain, rightDomain] = getDomains(100);

    expect(leftDomain).not.toEqual(rightDomain);
  });
});
