import { fireEvent, screen } from "@testing-library/react-native";
import { enterText, openMenuItem, pressControl, setUpApp } from "../../../tests/support/appHarness";

const SEARCH_LABEL = "Search this dataset";

const app = setUpApp();

async function openDataset(name) {
  await app.start();
  await openMenuItem("Data explorer");
  await pressControl("button", "Economy and prices");
  await pressControl("button", name);
}

async function openPricesFor(...countryNames) {
  await openDataset("Consumer prices");
  await pressControl("button", "Reference area: Any");
  for (const countryName of countryNames) {
    await enterText("Search 28 options", countryName);
    await pressControl("checkbox", countryName);
  }
  await pressControl("button", /^Apply/);
}

it("offers the dimensions that narrow more than 200 matches", async () => {
  await openDataset("Consumer prices");
  await screen.findByText("More than 200 series match");

  await pressControl("button", "7 options");
  await pressControl("checkbox", "Energy");
  await pressControl("button", "Apply");

  expect(await screen.findByText("28 series")).toBeOnTheScreen();
});

it("copies the key that the filters build", async () => {
  await openPricesFor("Italy", "Germany");

  await pressControl("button", /^Copy key/);

  expect(app.adapters.copiedTexts).toEqual(["HICP..DE+IT...."]);
});

it("selects all EU countries at once", async () => {
  await openDataset("Consumer prices");
  await pressControl("button", "Reference area: Any");

  await pressControl("button", "All EU countries");

  expect(screen.getByText("Apply 27 countries")).toBeOnTheScreen();
});

it("clears the text and the filters on Reset", async () => {
  await openPricesFor("Italy");
  await enterText(SEARCH_LABEL, "energy");

  await pressControl("button", "Reset");

  expect(screen.getByLabelText(SEARCH_LABEL)).toHaveDisplayValue("");
  expect(screen.getByLabelText("Reference area: Any")).toBeOnTheScreen();
});

it("opens ticked series together", async () => {
  await openPricesFor("Italy");
  await screen.findByText("8 series");
  await pressControl("checkbox", "Energy inflation");
  await pressControl("checkbox", "Core inflation");

  await pressControl("button", "Compare 2 series");

  await screen.findByRole("tab", { name: "Chart" });
  expect(app.api.requests.filter((request) => request.startsWith("/series")).sort()).toEqual([
    "/series?key=HICP.M.IT.N.NRGY00.4D0.ANR",
    "/series?key=HICP.M.IT.N.XEF000.4D0.ANR",
  ]);
});

it("refuses a 21st tick", async () => {
  await openPricesFor("France", "Germany", "Italy");
  await screen.findByText("24 series");

  for (const checkbox of screen.getAllByRole("checkbox").slice(0, 21)) fireEvent.press(checkbox);

  expect(await screen.findByText("You can compare up to 20 series.")).toBeOnTheScreen();
  expect(screen.getByText("Compare 20 series")).toBeOnTheScreen();
});

it("keeps its filters and results during a visit to a series", async () => {
  await openPricesFor("Italy");
  await pressControl("button", /^Energy inflation · Italy/);
  await screen.findByRole("tab", { name: "Chart" });

  await pressControl("button", "Back");

  expect(screen.getByLabelText("Reference area: Italy")).toBeOnTheScreen();
  expect(screen.getByText("8 series")).toBeOnTheScreen();
});

it("links a superseded dataset to its successor", async () => {
  await openDataset("Consumer prices until 2025");

  await pressControl("button", "Open HICP");

  expect(await screen.findByRole("heading", { name: "Consumer prices" })).toBeOnTheScreen();
});

it("keeps the filters usable when the unfiltered search fails", async () => {
  app.api.setFault({ path: "/search", status: 503 });
  await openDataset("Consumer prices");
  await screen.findByText("Data service unavailable");
  app.api.setFault(null);

  await pressControl("button", "Reference area: Any");
  await pressControl("checkbox", "Austria");
  await pressControl("button", "Apply");

  expect(await screen.findByText("8 series")).toBeOnTheScreen();
});
