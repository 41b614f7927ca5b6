import { buildSeries } from "../../../dev/fixtures/series";
import { buildTableRows } from "./tableRows";

it("keeps a year apart from its months, after December", () => {
  const rows = buildTableRows([buildSeries({ 2023: 5 }), buildSeries({ "2023-01": 8, "2023-12": 3, "2024-01": 2 })]);

  expect(rows.map((row) => [row.period, ...row.observations.map((observation) => observation?.value)])).toEqual([
    ["2023-01", undefined, 8],
    ["2023-12", undefined, 3],
    ["2023", 5, undefined],
    ["2024-01", undefined, 2],
  ]);
});
