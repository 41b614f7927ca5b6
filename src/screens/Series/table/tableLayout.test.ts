import { buildSeries } from "../../../../dev/fixtures/series";
import { layoutTable } from "./tableLayout";

const buildDailySeries = (value) => ({ ...buildSeries({ "2027-01-07": value }, { decimals: 0 }), label: "M3" });

it("widens only the column that has long numbers", () => {
  const { valueColumns } = layoutTable([buildDailySeries(17_000_000_000), buildDailySeries(2)], 300, 1);

  expect(valueColumns.map(({ width }) => width)).toEqual([149, 98]);
});

it("shares free width between the value and the status", () => {
  const layout = layoutTable([buildDailySeries(2)], 412, 1);

  expect(layout).toMatchObject({ valueColumns: [{ width: 145 }], statusWidth: 155, totalWidth: 412 });
});

it("keeps the value beside the period at 200% text", () => {
  const layout = layoutTable([buildDailySeries(2)], 280, 2);

  expect(layout).toMatchObject({ periodWidth: 126, valueColumns: [{ width: 154 }] });
});
