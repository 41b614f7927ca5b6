import { buildExportRequest } from "../../../../dev/fixtures/exportRequest";
import { buildCountrySeries, buildSeries } from "../../../../dev/fixtures/series";
import { EU_COUNTRIES } from "../../series/countries";
import { addToDate } from "../../series/period";
import { buildReportHtml } from "./report";

const DOLLAR = buildSeries({ "2027-01-05": 1.173, "2027-01-06": null, "2027-01-07": 1.1684 });
const COUNTRIES = [
  buildCountrySeries("DE", { "2026-11": 1.5, "2026-12": 2.5 }),
  buildCountrySeries("FR", { "2026-11": 1.9 }),
  buildCountrySeries("U2", { "2026-11": 1.7, "2026-12": 2.1 }),
];

/** The values count up from 1 and end on 7 January 2027. */
function buildDailyValues(length) {
  const getPeriod = (index) => addToDate("2027-01-08", { days: index - length });
  return Object.fromEntries(Array.from({ length }, (_, index) => [getPeriod(index), index + 1]));
}

function buildReport(seriesList, overrides = {}) {
  return buildReportHtml(buildExportRequest(seriesList, overrides), []);
}

function extractText(markup) {
  return markup.replace(/(<[^>]*>|\s)+/g, " ").trim();
}

function listRows(markup) {
  return markup.match(/<tr>.*?<\/tr>/gs).map(extractText);
}

function listDailyRows(markup) {
  return listRows(markup).filter((row) => /^\d+ \w{3} \d{4}/.test(row));
}

describe("one series", () => {
  it("opens with the title, the unit, the periods and the key figures", () => {
    expect(extractText(buildReport([DOLLAR]))).toContain(
      "US dollar USD per euro · Daily · 5 Jan 2027 – 7 Jan 2027 " +
        "Latest 1.1684 7 Jan 2027 Change −0.0046 vs 5 Jan 2027 Low 1.1684 7 Jan 2027 High 1.1730 5 Jan 2027",
    );
  });

  it("lists the observations newest first, with a dash for a null", () => {
    expect(listRows(buildReport([DOLLAR]))).toEqual([
      "Period Value (USD per euro) Status",
      "7 Jan 2027 1.1684 Normal",
      "6 Jan 2027 – Missing",
      "5 Jan 2027 1.1730 Normal",
    ]);
  });

  it("does not call the end of a past range the latest figure", () => {
    const report = buildReport([DOLLAR], { range: { start: "2027-01-01", end: "2027-01-05" } });

    expect(extractText(report)).toContain("Last in range 1.1730 5 Jan 2027");
  });

  it("abbreviates the key figures but not the table", () => {
    const format = { unit: "EUR million", baseUnit: "EUR", unitMultiplier: 6, currency: "EUR", decimals: 0 };

    const text = extractText(buildReport([buildSeries({ "2026-11": 16500000 }, format)]));

    expect(text).toContain("Latest €16.50 tn");
    expect(text).toContain("Value (EUR million) Status Nov 2026 16,500,000");
  });

  it("uses the decimal comma in the key figures, the axis and the table", () => {
    const text = extractText(buildReport([DOLLAR], { decimalSeparator: "comma" }));

    expect(text).toContain("1,1684");
    expect(text).not.toMatch(/\d\.\d/);
  });

  it("escapes markup in every text", () => {
    const text = "<b>x</b>";
    const series = buildSeries({ 2026: 1 }, { key: text, title: text, unit: text, datasetName: text });

    const report = buildReport([series], { origin: { sourceName: text, fetchedAt: "2027-01-08T09:41:00Z" } });

    expect(report).toContain("&lt;b&gt;x&lt;/b&gt;");
    expect(report).not.toContain("<b>");
  });

  it("embeds the fonts", () => {
    const report = buildReportHtml(buildExportRequest([DOLLAR]), [{ family: "Sans", base64: "AAEA" }]);

    expect(report).toContain("@font-face { font-family: Sans; src: url(data:font/ttf;base64,AAEA);");
  });
});

describe("more than 500 observations", () => {
  const report = buildReport([buildSeries(buildDailyValues(1280), { decimals: 0 })]);

  it("keeps the newest 500 and says so", () => {
    const rows = listDailyRows(report);

    expect([rows.length, rows[0], rows.at(-1)]).toEqual([500, "7 Jan 2027 1,280 Normal", "26 Aug 2025 781 Normal"]);
    expect(report).toContain("The latest 500 of 1,280 observations");
  });

  it("repeats the fetch time, the table's header and the source on every page", () => {
    const pages = report.split('<div class="page">').slice(1).map(extractText);

    const expected = /Fetched 8 Jan 2027, 09:41 UTC.*Period Value \(USD per euro\) Status.*Source: Test source/;
    expect(pages).toEqual(Array(15).fill(expect.stringMatching(expected)));
  });
});

describe("a comparison", () => {
  it("has a legend with each series' own latest period", () => {
    expect(extractText(buildReport(COUNTRIES))).toContain("Germany 2.5% · Dec 2026 France 1.9% · Nov 2026");
  });

  it("names only the picked series in the legend of a large comparison", () => {
    const seriesList = EU_COUNTRIES.map(({ code }) => buildCountrySeries(code, { "2026-12": 2 }));

    const report = buildReport(seriesList, { pickedKeys: ["HICP.M.MT.N.000000.4D0.ANR"] });

    expect(extractText(report)).toContain("Dec 2026 Malta 2.0% · Dec 2026 26 other series");
  });

  it("gives each series a column", () => {
    expect(listRows(buildReport(COUNTRIES)).slice(-2)).toEqual(["Dec 2026 2.5 – 2.1", "Nov 2026 1.5 1.9 1.7"]);
  });

  it("marks a status in the cell and explains the mark", () => {
    const spain = buildCountrySeries("ES", {}, { observations: [{ period: "2026-12", value: 3, status: "E" }] });

    const report = buildReport([spain, COUNTRIES[0]]);

    expect(listRows(report)).toContain("Dec 2026 3.0 E 2.5");
    expect(report).toContain("E = Estimated");
  });

  it("splits 27 series into four tables that share the 500 rows", () => {
    const values = buildDailyValues(200);

    const report = buildReport(EU_COUNTRIES.map(({ code }) => buildCountrySeries(code, values)));

    expect(listDailyRows(report)).toHaveLength(500);
    expect(extractText(report)).toContain("Observations, part 4 of 4 The latest 125 of 200 periods");
  });

  it("gives a daily table the rows that a short monthly table leaves", () => {
    expect(buildReport([buildSeries(buildDailyValues(600)), COUNTRIES[0]])).toContain("The latest 498 of 600 periods");
  });
});

describe("a map", () => {
  it("is included only from the Map tab", () => {
    expect(buildReport(COUNTRIES, { view: "map" })).toContain("2 EU countries · latest, Dec 2026");
    expect(buildReport(COUNTRIES, { view: "table" })).not.toContain("2 EU countries · latest, Dec 2026");
  });

  it("ranks the countries and gives an older value its own period", () => {
    const text = extractText(buildReport(COUNTRIES, { view: "map" }));

    expect(text).toContain("1 Germany 2.5% Euro area 2.1% 2 France* 1.9% 1.9 2.5 No data * Nov 2026: France.");
  });

  it("shows the period of the slider", () => {
    const text = extractText(buildReport(COUNTRIES, { view: "map", mapPeriod: "2026-11" }));

    expect(text).toContain("Nov 2026 1 France 1.9% Euro area 1.7% 2 Germany 1.5%");
  });

  it("states once a status that every country has", () => {
    const observations = [{ period: "2026-12", value: 3, status: "P" }];
    const seriesList = ["DE", "FR"].map((code) => buildCountrySeries(code, {}, { observations }));

    expect(buildReport(seriesList, { view: "map" })).toContain("Provisional: all countries.");
  });
});
