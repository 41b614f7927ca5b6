import { waitFor } from "@testing-library/react-native";
import { parse } from "csv-parse/sync";
import { pressControl, setUpApp } from "../support/appHarness";

const app = setUpApp();

async function exportMonthlySeries(buttonName: string) {
  await app.start();
  await app.openLink("eurogauge://series?key=HICP.M.U2.N.000000.4D0.ANR&range=1Y");
  await pressControl("button", buttonName);
  const { sharedFiles } = app.adapters.exports;
  await waitFor(() => expect(sharedFiles).toHaveLength(1));
  return sharedFiles[0];
}

it("check 7: Export CSV shares a file with the defined header and one row per observation in range", async () => {
  const { fileName, mimeType, content } = await exportMonthlySeries("Export CSV");

  const [header, ...rows] = parse(content);
  expect([fileName, mimeType]).toEqual(["Inflation · Euro area_20270108.csv", "text/csv"]);
  expect(header).toEqual(["series_key", "title", "period", "value", "unit", "status"]);
  expect(rows).toHaveLength(12);
});

it("check 8: Export PDF shares a document with the title, chart, table and attribution", async () => {
  const { fileName, mimeType, content } = await exportMonthlySeries("Export PDF");

  expect([fileName, mimeType]).toEqual(["Inflation · Euro area_20270108.pdf", "application/pdf"]);
  expect(content).toMatch(/<h1[^>]*>Inflation · Euro area<\/h1>/);
  expect(content).toMatch(/<path d="M[\d.,]+(L[\d.,]+){11}" fill="none"/);
  expect(content.match(/<td[^>]*>\w{3} 202\d<\/td>/g)).toHaveLength(12);
  expect(content).toContain("Source: Sample data, not ECB figures.");
});
