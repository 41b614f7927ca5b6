import { screen, waitFor, within } from "@testing-library/react-native";
import { millisecondsInHour } from "date-fns/constants";
import { buildSeries } from "../../../dev/fixtures/series";
import { openBasketSeries, openMenuItem, pressControl, setUpApp, USD_KEY } from "../../../tests/support/appHarness";
import { saveSelectionAs } from "../../../tests/support/savedSelectionSteps";
import { createAppStore } from "../createStore";
import { resolveEntries } from "./entries";
import { loadResources } from "./thunks";

const GDP_KEY = "MNA.Q.Y.I10.W2.S1.S1.B.B1GQ._Z._Z._Z.EUR.LR.GY";
const INFLATION_PATTERN = "HICP.M.DE+FR.N.000000.4D0.ANR";
const GERMAN_INFLATION_KEY = "HICP.M.DE.N.000000.4D0.ANR";

const app = setUpApp();

describe("after a restart", () => {
  async function loadInNewStore(key, options) {
    const store = createAppStore(app.adapters, app.api.url);
    await store.dispatch(loadResources("series", [key], options));
    return resolveEntries(store.getState().resources.entries, `series/${key}`).map(({ payload }) => payload.key);
  }

  it.each([
    [USD_KEY, 5.9, 1],
    [USD_KEY, 6, 2],
    [USD_KEY, -1, 2],
    [GDP_KEY, 23.9, 1],
    [GDP_KEY, 24, 2],
  ])("loading %s again after %s h makes %s request(s) in all", async (key, hourCount, expectedCount) => {
    await loadInNewStore(key);
    app.currentTime += hourCount * millisecondsInHour;

    await loadInNewStore(key);

    expect(app.api.requests).toHaveLength(expectedCount);
  });

  it("a refresh bypasses a fresh entry", async () => {
    await loadInNewStore(USD_KEY);
    await loadInNewStore(USD_KEY, { bypassCache: true });

    expect(app.api.requests).toHaveLength(2);
  });

  it("a copy that the server marked as stale is fetched again", async () => {
    app.api.setSeries([buildSeries({ "2027-01-07": 1 }, { isStale: true })]);
    await loadInNewStore(USD_KEY);
    await loadInNewStore(USD_KEY);

    expect(app.api.requests).toHaveLength(2);
  });

  it.each([404, 500])("status %s does not replace a cached entry", async (status) => {
    await loadInNewStore(USD_KEY);
    app.api.setFault({ status });
    await loadInNewStore(USD_KEY, { bypassCache: true });

    expect(await loadInNewStore(USD_KEY)).toEqual([USD_KEY]);
  });

  it("a series of a cached pattern needs no request", async () => {
    await loadInNewStore(INFLATION_PATTERN);
    await loadInNewStore(GERMAN_INFLATION_KEY);

    expect(app.api.requests).toHaveLength(1);
  });

  it("a pattern with an evicted series is fetched whole", async () => {
    await loadInNewStore(INFLATION_PATTERN);
    const { cacheFiles } = app.adapters;
    cacheFiles.deleteFile(cacheFiles.listFiles().find(({ name }) => name.endsWith(GERMAN_INFLATION_KEY)).name);

    expect(await loadInNewStore(INFLATION_PATTERN)).toHaveLength(2);
  });

  it("a full disk still yields the data", async () => {
    jest.spyOn(console, "warn").mockImplementationOnce(() => {});
    app.adapters.cacheFiles.writeText = () => Promise.reject(new Error("ENOSPC"));

    expect(await loadInNewStore(USD_KEY)).toEqual([USD_KEY]);
  });
});

describe("on screen", () => {
  it("Retry loads a basket after a service error", async () => {
    app.api.setFault({ status: 500 });
    await app.start();
    await pressControl("button", "Prices");
    await screen.findByRole("heading", { name: "Data service unavailable" });
    app.api.setFault(null);

    await pressControl("button", "Retry");

    expect(await screen.findByText("Updated 09:41")).toBeOnTheScreen();
  });

  it("a service error falls back on expired figures and gives their date", async () => {
    await app.start();
    await screen.findByText("1.0844");
    app.api.setFault({ status: 503 });
    app.currentTime += 48 * millisecondsInHour;

    await app.restart();

    expect(await screen.findByText("Showing data from 8 Jan 2027.")).toBeOnTheScreen();
    expect(screen.getByText("1.0844")).toBeOnTheScreen();
  });

  it("a stale copy from the server shows the copy's date", async () => {
    app.api.setSeries([buildSeries({ "2026-12-01": 1 }, { isStale: true, fetchedAt: "2026-12-02T12:00:00" })]);

    await app.start();

    expect(await screen.findByText("Showing data from 2 Dec 2026.")).toBeOnTheScreen();
  });

  it("loading resumes when the connection returns", async () => {
    await app.setOnline(false);
    await app.start();
    await screen.findByText("You are offline");

    await app.setOnline(true);

    expect(await screen.findByText("1.0844")).toBeOnTheScreen();
  });

  it("a series with no data shows that in its own card", async () => {
    app.api.setSeries([buildSeries({ "2027-01-07": null })]);

    await app.start();

    await screen.findByText("2.75%");
    expect(
      within(screen.getByRole("button", { name: "Exchange rates" })).getByText("No data at the moment"),
    ).toBeOnTheScreen();
  });

  it("an unknown series shows the no-data state", async () => {
    await app.start();

    await app.openLink("eurogauge://series?key=EXR.D.XXX.EUR.SP00.A");

    expect(await screen.findByText("No data for this selection.")).toBeOnTheScreen();
  });

  it("a saved selection shows its figure offline when only its history is cached", async () => {
    await app.start();
    await app.openLink(`eurogauge://series?key=${GERMAN_INFLATION_KEY}`);
    await saveSelectionAs("German inflation");
    await app.setOnline(false);
    await app.restart();

    await openMenuItem("Saved selections");

    expect(await screen.findByText("3.2%")).toBeOnTheScreen();
  });

  it("a basket row follows a newer figure that the Series view loaded", async () => {
    await app.start();
    await screen.findByText("1.0844");
    app.currentTime += 1_000;
    const fetchedAt = new Date(app.currentTime).toISOString();
    app.api.setSeries([buildSeries({ "2027-01-07": 1.0844, "2027-01-08": 1.2345 }, { fetchedAt })]);
    await openBasketSeries("Exchange rates", "US dollar");
    await screen.findByText("About this series");

    await pressControl("button", "Back");

    await waitFor(() => expect(screen.getByRole("button", { name: "US dollar" })).toHaveTextContent(/1\.2345/));
  });
});
