import { TODAY } from "../../../dev/fixtures/chart";
import { buildSavedSelection } from "../../../dev/fixtures/savedSelections";
import { buildCountrySeries, buildLatestSeries, buildSeries } from "../../../dev/fixtures/series";
import { pickFigure, pickTransformedFigure } from "./selectionFigure";

const dollar = buildLatestSeries(buildSeries({ "2027-01-07": 1.1 }));
const germany = buildCountrySeries("DE", { "2026-10": 1.9, "2026-11": 2.0 });
const italy = buildCountrySeries("IT", { "2026-10": 2.2, "2026-11": 2.5, "2026-12": 3.0 });

describe("pickFigure", () => {
  it.each([
    ["2027-01-06", true],
    ["2027-01-07", false],
    ["2027-01-08", false],
  ])("after a visit that showed %s, marks the figure of 2027-01-07 as new: %s", (viewedPeriod, isNew) => {
    const saved = buildSavedSelection({ viewedPeriodByKey: { [dollar.key]: viewedPeriod } });

    expect(pickFigure(saved, [dollar])).toEqual({ series: dollar, label: "US dollar", isNew });
  });

  it("picks the highest country, not the euro area", () => {
    const seriesList = [buildCountrySeries("U2", { "2026-12": 9 }), germany, italy].map(buildLatestSeries);

    expect(pickFigure(buildSavedSelection(), seriesList)?.label).toBe("Highest: Italy · Inflation");
  });

  it("does not rank amounts in domestic currency", () => {
    const seriesList = [germany, italy].map((series) => buildLatestSeries({ ...series, currency: "XDC" }));

    expect(pickFigure(buildSavedSelection(), seriesList)?.label).toBe("Inflation · Germany");
  });

  it("picks the series with a new figure among different indicators", () => {
    const saved = buildSavedSelection({ viewedPeriodByKey: { [dollar.key]: "2027-01-07", [italy.key]: "2026-11" } });

    expect(pickFigure(saved, [dollar, buildLatestSeries(italy)])?.label).toBe("Inflation · Italy");
  });
});

describe("pickTransformedFigure", () => {
  const difference = buildSavedSelection({
    transformation: "difference",
    viewedPeriodByKey: { [italy.key]: "2026-11", [germany.key]: "2026-11" },
  });

  it("shows a difference at the latest period of both series", () => {
    expect(pickTransformedFigure(difference, [italy, germany], TODAY)).toMatchObject({
      label: "Inflation, Italy minus Germany",
      series: { latest: { period: "2026-11", value: 0.5 }, previous: { value: 0.3 } },
    });
  });

  it("does not mark a difference as new when only one of its series has advanced", () => {
    expect(pickTransformedFigure(difference, [italy, germany], TODAY)?.isNew).toBe(false);
  });

  it("returns no figure rather than a level when the transformation no longer applies", () => {
    expect(pickTransformedFigure(difference, [italy], TODAY)).toBeNull();
  });
});
