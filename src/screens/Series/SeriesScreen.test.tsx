import { screen } from "@testing-library/react-native";
import { buildCountrySeries } from "../../../dev/fixtures/series";
import { pressControl, setUpApp, USD_KEY } from "../../../tests/support/appHarness";

const INFLATION_KEY = "HICP.M.U2.N.000000.4D0.ANR";
const SUPERSEDED_KEY = "ICP.M.U2.N.000000.4.ANR";

const app = setUpApp();

async function openSelection(query) {
  await app.start();
  await app.openLink(`eurogauge://series?${query}`);
  await screen.findByRole("tab", { name: "Chart" });
}

function getPeriodColumn() {
  return screen.getAllByText(/^\w{3} 2026$/).map((cell) => cell.props.children);
}

beforeEach(() => {
  const observations = [
    { period: "2026-10", value: 1.9, status: "A" },
    { period: "2026-11", value: null, status: "M" },
    { period: "2026-12", value: 2.2, status: "E", revisedFrom: 2.1 },
  ];
  app.api.setSeries([
    buildCountrySeries("U2", {}, { observations, frequency: "M" }),
    buildCountrySeries("U2", { "2025-12": 1.9 }, { key: SUPERSEDED_KEY, successorDatasetId: "HICP" }),
    buildCountrySeries("U2", { "2026-12": 1 }, { key: "ILM.M.U2" }),
  ]);
});

describe("the headline", () => {
  it("gives the area, unit, period and status", async () => {
    await openSelection(`key=${INFLATION_KEY}`);

    expect(screen.getByText("Euro area · % year on year · Dec 2026 · Estimated")).toBeOnTheScreen();
  });

  it("gives the value before a revision", async () => {
    await openSelection(`key=${INFLATION_KEY}`);

    expect(screen.getByText("revised from 2.1%")).toBeOnTheScreen();
  });

  it("marks a series that has ended", async () => {
    await openSelection(`key=${SUPERSEDED_KEY}`);

    expect(screen.getByText("No new figures since Dec 2025")).toBeOnTheScreen();
  });

  it("marks a comparison whose series have all ended", async () => {
    app.api.setSeries([buildCountrySeries("DE", { "2025-03": 2 }), buildCountrySeries("FR", { "2025-06": 2 })]);

    await openSelection("key=HICP.M.DE+FR.N.000000.4D0.ANR");

    expect(screen.getByText("No new figures since Jun 2025")).toBeOnTheScreen();
  });

  it("follows the chosen transformation", async () => {
    await openSelection(`key=${USD_KEY}`);

    await pressControl("button", "Show as: Level");
    await pressControl("radio", "Change");

    expect(screen.getByText("Change in USD per euro · 7 Jan 2027")).toBeOnTheScreen();
  });
});

describe("the table", () => {
  beforeEach(() => openSelection(`key=${INFLATION_KEY}&view=table`));

  it("lists the newest period first", () => {
    expect(getPeriodColumn()).toEqual(["Dec 2026", "Nov 2026", "Oct 2026"]);
  });

  it("reverses its order from the period header", async () => {
    await pressControl("button", "Period, newest first");

    expect(getPeriodColumn()).toEqual(["Oct 2026", "Nov 2026", "Dec 2026"]);
  });

  it("shows a missing value as a dash", () => {
    expect(screen.getByText("–")).toBeOnTheScreen();
  });

  it("shows the value before a revision", () => {
    expect(screen.getByText("revised from 2.1")).toBeOnTheScreen();
  });
});

it("marks a future period with the status Normal as a projection in the table", async () => {
  app.api.setSeries([buildCountrySeries("U2", { "2026-12": 2, "2027-06": 1.8 })]);

  await openSelection(`key=${INFLATION_KEY}&view=table`);

  expect(screen.getByText("Projection")).toBeOnTheScreen();
});

it("does not return to a difference that a third series ended", async () => {
  const [germany, italy, austria] = ["DE", "IT", "AT"].map((code) => buildCountrySeries(code, { "2026-12": 2 }));
  app.api.setSeries([germany, italy, austria]);
  await openSelection(`key=${italy.key}&key=${germany.key}&transformation=difference`);
  await pressControl("button", "Compare");
  await pressControl("checkbox", "Austria");
  await pressControl("button", "Done");

  await pressControl("button", "Remove Italy");

  expect(await screen.findByRole("button", { name: "Show as: Level" })).toBeOnTheScreen();
});

it("makes no request when the tab or the range changes", async () => {
  await openSelection(`key=${USD_KEY}`);

  await pressControl("radio", "Max");
  await pressControl("tab", "Table");

  expect(app.api.requests.filter((request) => request.startsWith("/series"))).toEqual([`/series?key=${USD_KEY}`]);
});

describe("the screen behind a sheet", () => {
  beforeEach(async () => {
    await openSelection(`key=${USD_KEY}`);
    await pressControl("button", "Save");
  });

  it("is hidden from screen readers", () => {
    expect(screen.queryByRole("tab", { name: "Chart" })).toBeNull();
  });

  it("is accessible again when the sheet closes", async () => {
    await pressControl("button", "Cancel");

    expect(screen.getByRole("tab", { name: "Chart" })).toBeOnTheScreen();
  });
});

it("says that the metadata describes the source of a transformed series", async () => {
  await openSelection(`key=${USD_KEY}&transformation=change`);

  expect(screen.getByRole("heading", { name: "About the source series" })).toBeOnTheScreen();
});

it("copies the key from the metadata", async () => {
  await openSelection(`key=${USD_KEY}`);

  await pressControl("button", "Key");

  expect(app.adapters.copiedTexts).toEqual([USD_KEY]);
});

it("links a superseded dataset to its successor", async () => {
  await openSelection(`key=${SUPERSEDED_KEY}`);

  await pressControl("button", "Open HICP");

  expect(await screen.findByRole("heading", { name: "Consumer prices" })).toBeOnTheScreen();
});

it("says when By country finds no countries", async () => {
  await openSelection("key=ILM.M.U2");

  await pressControl("button", "By country");

  expect(await screen.findByText("No figures by country were found for this indicator.")).toBeOnTheScreen();
});

it("offers By country from the unavailable Map tab", async () => {
  await openSelection(`key=${INFLATION_KEY}`);

  await pressControl("tab", "Map, unavailable");
  await pressControl("button", "Open by country");

  expect(await screen.findByRole("tab", { name: "Map", selected: true })).toBeOnTheScreen();
});

it("names a key of the selection that has no data", async () => {
  await openSelection(`key=${USD_KEY}&key=EXR.D.XXX.EUR.SP00.A`);

  expect(screen.getByRole("alert", { name: "No data for part of this selection" })).toHaveTextContent(/EXR\.D\.XXX/);
});

it("leads from an invalid link to Home", async () => {
  await app.start();
  await app.openLink("eurogauge://series?key=");

  await pressControl("button", "Go to Home");

  expect(await screen.findByText("Updated 09:41")).toBeOnTheScreen();
});
