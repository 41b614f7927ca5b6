import { screen } from "@testing-library/react-native";
import { openMenuItem, pressControl, setUpApp } from "../support/appHarness";

const app = setUpApp();

const getListedDatasetIds = () => screen.getAllByText(/^[A-Z]{2,4}$/).map((badge) => badge.props.children);

it("check 6: the explorer lists only published datasets, and more after switching to All", async () => {
  await app.start();
  await openMenuItem("Data explorer");
  await pressControl("button", "Economy and prices");

  expect(getListedDatasetIds()).toEqual(["HICP", "GFS", "LFSI", "MNA", "ICP"]);
  expect(screen.queryByText("ECB surveys")).toBeNull();

  await pressControl("button", "Data scheme: Published");
  await pressControl("radio", "All");
  await pressControl("button", "ECB surveys");

  expect(getListedDatasetIds()).toEqual(["HICP", "GFS", "LFSI", "MNA", "EWT", "ICP", "BLS"]);
});
