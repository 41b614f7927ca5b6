import { parse } from "csv-parse/sync";
import * as fc from "fast-check";
import { buildCountrySeries, buildSeries } from "../../../dev/fixtures/series";
import { buildCsv } from "./csv";

function readFirstRecord(value, overrides = {}) {
  return parse(buildCsv([buildSeries({ "2026-12": value }, overrides)]), { columns: true })[0];
}

it("writes the header and one row per observation, with CRLF and no byte order mark", () => {
  const csv = buildCsv([buildSeries({ "2027-01-06": 1.1707, "2027-01-07": null })]);

  expect(csv).toBe(
    "series_key,title,period,value,unit,status\r\n" +
      "EXR.D.USD.EUR.SP00.A,US dollar/Euro,2027-01-06,1.1707,USD per euro,A\r\n" +
      "EXR.D.USD.EUR.SP00.A,US dollar/Euro,2027-01-07,,USD per euro,A",
  );
});

it("lists a comparison series by series", () => {
  const seriesList = [buildCountrySeries("DE", { 2025: 1, 2026: 2 }), buildCountrySeries("FR", { 2026: 3 })];

  const records = parse(buildCsv(seriesList), { columns: true });

  expect(records).toMatchObject([
    { title: "HICP - Total · Germany", period: "2025", value: "1" },
    { title: "HICP - Total · Germany", period: "2026", value: "2" },
    { title: "HICP - Total · France", period: "2026", value: "3" },
  ]);
});

it("keeps a value in the unit that includes its multiplier", () => {
  const record = readFirstRecord(16500000, { unit: "EUR million", baseUnit: "EUR", unitMultiplier: 6 });

  expect(record).toMatchObject({ value: "16500000", unit: "EUR million" });
});

it.each([
  [-1.5, "-1.5"],
  [1.23456789012, "1.23456789012"],
  [1e-7, "0.0000001"],
  [-1.25e-8, "-0.0000000125"],
  [1.5e21, "1500000000000000000000"],
])("writes %p as %s", (value, expected) => {
  expect(readFirstRecord(value).value).toBe(expected);
});

it("writes any finite number as a plain decimal that reads back the same", () => {
  const values = fc.double({ noNaN: true, noDefaultInfinity: true }).filter((value) => value !== 0);

  fc.assert(
    fc.property(values, (value) => {
      const text = readFirstRecord(value).value;
      expect(text).toMatch(/^-?\d+(\.\d+)?$/);
      expect(Number(text)).toBe(value);
    }),
    { seed: 1 },
  );
});

it.each(['Loans, "other"\nsectors', "<b>x</b>", "Ανεργία"])("returns the title %p unchanged to a parser", (title) => {
  expect(readFirstRecord(1, { title }).title).toBe(title);
});

it.each(["=1+1", "+1", "-1+1", "@SUM(A1)", "=1\n+1"])("keeps the title %p from running as a formula", (title) => {
  expect(readFirstRecord(1, { title }).title).toBe(`'${title}`);
});
