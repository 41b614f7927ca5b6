import { recentSeriesSlice, seriesViewed } from "./recentSeriesSlice";

const buildList = (keys: string[]) => keys.map((key) => ({ key, title: key }));

it("moves a series that is viewed again to the front", () => {
  const state = recentSeriesSlice.reducer(buildList(["A", "B", "C"]), seriesViewed(buildList(["B"])));

  expect(state.map(({ key }) => key)).toEqual(["B", "A", "C"]);
});

it("keeps the five newest series", () => {
  const state = recentSeriesSlice.reducer(buildList(["A", "B", "C", "D", "E"]), seriesViewed(buildList(["F"])));

  expect(state.map(({ key }) => key)).toEqual(["F", "A", "B", "C", "D"]);
});
