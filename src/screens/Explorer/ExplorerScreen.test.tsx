import { screen, waitFor } from "@testing-library/react-native";
import { TextInput } from "react-native";
import { enterText, openBasketSeries, openMenuItem, pressControl, setUpApp } from "../../../tests/support/appHarness";

const SEARCH_LABEL = "Search by title or code";

const app = setUpApp();

async function openExplorer(query = "") {
  await app.start();
  await openMenuItem("Data explorer");
  await enterText(SEARCH_LABEL, query);
}

it("focuses the search field each time that Home's search button is pressed", async () => {
  const focusInput = jest.mocked(TextInput.prototype.focus).mockClear();
  await app.start();

  await pressControl("button", "Search");
  await waitFor(() => expect(focusInput).toHaveBeenCalledTimes(1));
  await openMenuItem("Home");
  await pressControl("button", "Search");

  await waitFor(() => expect(focusInput).toHaveBeenCalledTimes(2));
});

it("lists a series that was viewed", async () => {
  await app.start();
  await openBasketSeries("Prices", "Core inflation");
  await screen.findByRole("tab", { name: "Chart" });
  await pressControl("button", "Back");
  await pressControl("button", "Back");

  await openMenuItem("Data explorer");

  expect(await screen.findByRole("button", { name: /^Core inflation/ })).toBeOnTheScreen();
});

it("loads the categories on Retry after the list was unavailable", async () => {
  app.api.setFault({ path: "/datasets", status: 500 });
  await openExplorer();
  await screen.findByText("Category list unavailable");

  app.api.setFault(null);
  await pressControl("button", "Retry");

  expect(await screen.findByText("Economy and prices")).toBeOnTheScreen();
});

it("offers All when nothing published matches", async () => {
  await openExplorer("negotiated wages");

  await pressControl("button", "Search all series");

  expect(await screen.findByText("Negotiated wages · Euro area")).toBeOnTheScreen();
});

it("does not claim that nothing matches after a partial search", async () => {
  await openExplorer("zzz");

  await pressControl("button", "Search all series");

  expect(await screen.findByText("Nothing found so far")).toBeOnTheScreen();
});

it("suggests basket series and datasets above 200 matches", async () => {
  await openExplorer("hicp");

  await screen.findByText("More than 200 series match");
  expect(screen.getByRole("checkbox", { name: "Core inflation" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Consumer prices" })).toHaveTextContent(/224 series/);
});

it("carries the text and the filters into a dataset", async () => {
  await openExplorer("energy");
  await pressControl("button", "Country or area: Any");
  await pressControl("checkbox", "Belgium");
  await pressControl("button", "Apply");
  await screen.findByText("Energy inflation · Belgium");

  await pressControl("button", "Consumer prices");

  expect(await screen.findByLabelText("Search this dataset")).toHaveDisplayValue("energy");
  expect(screen.getByText("HICP..BE....")).toBeOnTheScreen();
});

it("refuses text over 200 characters without a request", async () => {
  await openExplorer("a".repeat(201));

  await screen.findByText("Use at most 200 characters.");
  expect(app.api.requests.filter((request) => request.startsWith("/search"))).toEqual([]);
});

it("searches again on Retry after a service error", async () => {
  app.api.setFault({ path: "/search", status: 503 });
  await openExplorer("yen");
  await screen.findByText("Data service unavailable");

  app.api.setFault(null);
  await pressControl("button", "Retry");

  expect(await screen.findByText("Japanese yen")).toBeOnTheScreen();
});

it("resumes a search when the connection returns", async () => {
  await openExplorer();
  await app.setOnline(false);
  await enterText(SEARCH_LABEL, "yen");
  await screen.findByText("You are offline");

  await app.setOnline(true);

  expect(await screen.findByText("Japanese yen")).toBeOnTheScreen();
});
