import { TODAY } from "../../../dev/fixtures/chart";
import { buildSavedSelection } from "../../../dev/fixtures/savedSelections";
import { buildCountrySeries, buildSeries } from "../../../dev/fixtures/series";
import { applyVisit } from "./savedSelection";

const germany = buildCountrySeries("DE", { "2026-11": 2.0, "2026-12": 2.1 });
const france = buildCountrySeries("FR", { "2026-11": 1.0, "2026-12": null });

describe("applyVisit", () => {
  it("counts each series of a key pattern and records its latest period with a value", () => {
    const saved = buildSavedSelection({ seriesKeys: ["HICP.M.DE+FR+IT.N.000000.4D0.ANR"], viewedPeriodByKey: {} });

    expect(applyVisit(saved, [germany, france], TODAY)).toEqual({
      ...saved,
      seriesCount: 2,
      viewedPeriodByKey: { [germany.key]: "2026-12", [france.key]: "2026-11" },
      lastRefreshedAt: "2027-01-08T09:41:00Z",
    });
  });

  it("keeps the count and the refresh time while a series is missing", () => {
    const saved = buildSavedSelection({
      seriesKeys: [germany.key, france.key],
      seriesCount: 2,
      viewedPeriodByKey: { [germany.key]: "2026-10", [france.key]: "2026-10" },
    });

    expect(applyVisit(saved, [germany], TODAY)).toEqual({
      ...saved,
      viewedPeriodByKey: { [germany.key]: "2026-12", [france.key]: "2026-10" },
    });
  });

  it("ignores a series that was added for comparison", () => {
    const visited = applyVisit(buildSavedSelection(), [buildSeries({ "2027-01-08": 1.1 }), germany], TODAY);

    expect(visited.viewedPeriodByKey).toEqual({ "EXR.D.USD.EUR.SP00.A": "2027-01-08" });
  });
});
