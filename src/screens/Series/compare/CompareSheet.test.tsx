import { screen } from "@testing-library/react-native";
import { enterText, pressControl, setUpApp, USD_KEY } from "../../../../tests/support/appHarness";
import { EU_COUNTRIES } from "../../../modules/series/countries";

const app = setUpApp();

const getInflationKey = (areaCode) => `HICP.M.${areaCode}.N.000000.4D0.ANR`;

async function openCompareSheet(...seriesKeys) {
  await app.start();
  await app.openLink(`eurogauge://series?${seriesKeys.map((key) => `key=${encodeURIComponent(key)}`).join("&")}`);
  await screen.findByRole("tab", { name: "Chart" });
  await pressControl("button", "Compare");
}

it("adds another country of the same indicator", async () => {
  await openCompareSheet(getInflationKey("U2"));

  await pressControl("checkbox", "Belgium");
  await pressControl("radio", "Added (2)");

  expect(await screen.findByRole("checkbox", { name: "Belgium" })).toHaveTextContent(/Inflation/);
});

it("starts with the baskets for a series that has no countries", async () => {
  await openCompareSheet(USD_KEY);

  expect(screen.getByRole("checkbox", { name: "US dollar" })).toBeChecked();
});

it("adds a search result", async () => {
  await openCompareSheet(USD_KEY);
  await enterText("Search for a series", "yen");
  await screen.findByText("1 series");

  await pressControl("checkbox", "Japanese yen");
  await pressControl("button", "Done");

  expect(await screen.findAllByText("US dollar and Japanese yen")).not.toEqual([]);
});

it("removes one country of a key pattern", async () => {
  await openCompareSheet(getInflationKey("AT+BE+DE"));

  await pressControl("checkbox", "Belgium");

  await screen.findByText("Added (2)");
  expect(screen.getByRole("checkbox", { name: "Belgium" })).not.toBeChecked();
});

it("refuses a 21st series", async () => {
  await openCompareSheet(...EU_COUNTRIES.slice(0, 20).map(({ code }) => getInflationKey(code)));

  await pressControl("checkbox", "Euro area");

  await screen.findByText("You can compare up to 20 series.");
  expect(screen.getByText("Added (20)")).toBeOnTheScreen();
});
