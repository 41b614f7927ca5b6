import { buildExportRequest } from "../../../dev/fixtures/exportRequest";
import { buildCountrySeries } from "../../../dev/fixtures/series";
import { getKeyFigures } from "./keyFigures";

it.each([
  ["1Y", { text: "+0.5 pp", detail: "vs 2024" }],
  [
    { start: "2024-01-01", end: "2024-12-31" },
    { text: "+1.0 pp", detail: "vs 2023" },
  ],
])("compares the only value in the range %j with the one before the range", (range, expected) => {
  const request = buildExportRequest([buildCountrySeries("IT", { 2023: 1, 2024: 2, 2025: 2.5 })], { range });

  expect(getKeyFigures(request.data.seriesList[0], request).change).toEqual(expected);
});

it.each([
  ["is still in force", { "2008-10-08": 4.25 }, "from 8 Oct 2008"],
  ["has ended", { "2008-10-08": 4.25, "2008-10-15": null }, "8 Oct 2008 – 14 Oct 2008"],
])("dates the latest rate of an event series that %s", (_, valueByPeriod, expected) => {
  const request = buildExportRequest([buildCountrySeries("U2", valueByPeriod, { isEventSeries: true })]);

  expect(getKeyFigures(request.data.seriesList[0], request).latest.detail).toBe(expected);
});
