import { array, assert, integer, option, property } from "fast-check";
import { TODAY } from "../../../dev/fixtures/chart";
import { buildCountrySeries } from "../../../dev/fixtures/series";
import { formatPeriod } from "../format/date";
import { describeContext } from "./context";

const POLICY_RATE = { isPolicyRate: true, decimals: 2 };

function getContext(valueByPeriod, overrides = {}) {
  return describeContext(buildCountrySeries("U2", valueByPeriod, overrides), TODAY, "dot");
}

function toQuarters(values) {
  return Object.fromEntries(
    values.map((value, index) => [`${2010 + Math.floor(index / 4)}-Q${(index % 4) + 1}`, value]),
  );
}

it("names the last period that was at least as high", () => {
  expect(getContext(toQuarters([9, 5, 1, 2, 3, 4, 5]))).toBe("Highest since Q2 2010");
});

it("names the first year for a record low", () => {
  expect(getContext(toQuarters([5, 4, 3, 2, 1]))).toBe("Lowest since the series began in 2010");
});

it("says nothing of a high that is less than a year old", () => {
  expect(getContext(toQuarters([1, 1, 9, 2, 3, 4]))).toBeNull();
});

it("says nothing when the latest value is shown equal to the previous one", () => {
  expect(getContext(toQuarters([1, 1, 1, 1, 3.01, 3.04]))).toBeNull();
});

it("ignores projections", () => {
  expect(getContext({ 2022: 5, 2023: 4, 2024: 3, 2025: 2, 2026: 1, 2027: 9 })).toBe(
    "Lowest since the series began in 2022",
  );
});

it("gives the last move of a policy rate", () => {
  const valueByPeriod = { "2026-09-15": 2.25, "2026-09-16": 2.5, "2026-09-17": 2.5 };

  expect(getContext(valueByPeriod, POLICY_RATE)).toBe("Last move +0.25 pp on 16 Sep 2026");
});

it("says nothing of a policy rate that never moved", () => {
  expect(getContext({ "2026-09-15": 2, "2026-09-16": 2 }, POLICY_RATE)).toBeNull();
});

it("says when an event series ended", () => {
  const context = getContext({ "2008-07-09": 4.25, "2008-10-15": null }, { ...POLICY_RATE, isEventSeries: true });

  expect(context).toBe("Not applied since 15 Oct 2008");
});

it("agrees with a brute-force scan of random histories", () => {
  function scanHistory(valueByPeriod) {
    const entries = Object.entries(valueByPeriod).filter(([, value]) => value !== null);
    const [, latestValue] = entries.pop() ?? [];
    for (const [word, isBeaten] of [
      ["Highest", (value) => value < latestValue],
      ["Lowest", (value) => value > latestValue],
    ]) {
      for (let index = 0; index + 4 <= entries.length; index++) {
        if (!entries.slice(index).every(([, value]) => isBeaten(value))) continue;
        if (index > 0) return `${word} since ${formatPeriod(entries[index - 1][0])}`;
        return `${word} since the series began in ${entries[0][0].slice(0, 4)}`;
      }
    }
    return null;
  }
  const histories = array(option(integer({ min: -8, max: 8 })), { maxLength: 40, size: "max" }).map(toQuarters);

  assert(
    property(histories, (valueByPeriod) => {
      expect(getContext(valueByPeriod)).toBe(scanHistory(valueByPeriod));
    }),
    { seed: 1999, numRuns: 1_000 },
  );
});
