import { screen, within } from "@testing-library/react-native";
import { millisecondsInDay } from "date-fns/constants";
import { openBasketSeries, pressControl, setUpApp } from "../support/appHarness";

const BASKET_TITLES = [
  "Key indicators",
  "Exchange rates",
  "Prices",
  "Government finance",
  "Monetary aggregates",
  "Bank interest rates",
];

const app = setUpApp();

it("check 1: Home shows six basket cards, each with a value and a period", async () => {
  await app.start();
  await screen.findByText("Updated 09:41");

  for (const name of BASKET_TITLES) {
    const card = within(screen.getByRole("button", { name }));
    expect(card.getByText(/^\d+\.\d+%?$/)).toBeOnTheScreen();
    expect(card.getByText(/^(\d+ )?\w+ 202[67]$/)).toBeOnTheScreen();
  }
});

it("check 9: a cached series opens offline, under the banner with its date", async () => {
  await app.start();
  await openBasketSeries("Exchange rates", "US dollar");
  await screen.findByText("About this series");
  await app.setOnline(false);
  app.currentTime += 2 * millisecondsInDay;
  await app.restart();

  await openBasketSeries("Exchange rates", "US dollar");

  await screen.findByText("About this series");
  expect(screen.getByText("Offline – showing data from 8 Jan 2027.")).toBeOnTheScreen();
  expect(screen.getByText("1.0844")).toBeOnTheScreen();
});

it("check 10: a basket opened offline with an empty cache shows the empty state with Retry", async () => {
  await app.setOnline(false);
  await app.start();
  await screen.findByText("You are offline");

  await pressControl("button", "Prices");

  expect(await screen.findByRole("heading", { name: "You are offline" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Retry" })).toBeOnTheScreen();
});
