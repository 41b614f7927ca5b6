import { buildCountrySeries, buildLatestSeries } from "../../../dev/fixtures/series";
import { pickItemSeries } from "./baskets";

const ITEM = { key: "GFS.I9", alternateKey: "GFS.I10", title: "Government debt" };

function buildCandidate(areaCode, period) {
  return buildLatestSeries(buildCountrySeries(areaCode, { [period]: 88 }, { key: `GFS.${areaCode}` }));
}

it("picks the key with the later period", () => {
  expect(pickItemSeries(ITEM, [buildCandidate("I9", "2026-Q2"), buildCandidate("I10", "2026-Q1")]).key).toBe("GFS.I9");
});

it("picks the current euro area when the periods are equal", () => {
  expect(pickItemSeries(ITEM, [buildCandidate("I9", "2026-Q2"), buildCandidate("I10", "2026-Q2")]).key).toBe("GFS.I10");
});
