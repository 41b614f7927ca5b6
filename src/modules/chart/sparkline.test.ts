import { TODAY } from "../../../dev/fixtures/chart";
import { buildLatestSeries, buildSeries } from "../../../dev/fixtures/series";
import { renderSparkline } from "./sparkline";

const OPTIONS = { width: 106, height: 26, color: "#F07400", gradientId: "area", today: TODAY };

function getLinePath(valueByPeriod, overrides) {
  const svg = renderSparkline(buildLatestSeries(buildSeries(valueByPeriod, overrides)), OPTIONS);
  return /<path d="([^"]+)" fill="none"/.exec(svg)[1];
}

it("fills its box and joins days that the server left out", () => {
  expect(getLinePath({ "2026-01-01": 1, "2026-12-01": 2 })).toBe("M3,23L103,3");
});

it("centres a constant series", () => {
  expect(getLinePath({ "2026-01": 2, "2026-02": 2 })).toBe("M3,13L103,13");
});

it("holds an event series until today", () => {
  const path = getLinePath({ "2026-12-19": 1, "2026-12-29": 2 }, { isEventSeries: true, isPolicyRate: true });

  expect(path).toBe("M3,23H53V3H103V3");
});
