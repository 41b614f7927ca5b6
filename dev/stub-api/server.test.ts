import { createApiClient } from "../../src/modules/api/client";
import { BASKETS, fillCountryPattern, getItemKeys } from "../../src/modules/baskets/baskets";
import { buildSeries } from "../fixtures/series";
import { startStubApi } from "./server";

const DOLLAR_KEY = "EXR.D.USD.EUR.SP00.A";
const BASKET_ITEMS = BASKETS.flatMap((basket) => basket.series);

let api;
let client;

async function getBody(path, params = {}) {
  return (await client.get(path, { params })).data;
}

async function getStatus(path) {
  return (await client.get(path, { validateStatus: null })).status;
}

beforeAll(async () => {
  api = await startStubApi({ now: new Date(2027, 0, 8, 12).getTime() });
  client = createApiClient(api.url);
});
afterEach(() => api.reset());
afterAll(() => api.close());

it("has a latest figure for every basket key", async () => {
  const { failures } = await getBody("/latest", { keys: BASKET_ITEMS.flatMap(getItemKeys).join(",") });

  expect(failures).toEqual([]);
});

it("has 27 distinct values for every country pattern", async () => {
  for (const { countryPattern } of BASKET_ITEMS.filter((item) => item.countryPattern)) {
    const { series } = await getBody("/latest", { keys: fillCountryPattern(countryPattern) });

    expect(new Set(series.map(({ latest }) => latest.value)).size).toBe(27);
  }
});

it("ends a daily history on the day before now", async () => {
  const { series } = await getBody("/series", { key: DOLLAR_KEY, start: "2027-01-06" });

  expect(series[0].observations).toEqual([
    { period: "2027-01-06", value: 1.0832, status: "A" },
    { period: "2027-01-07", value: 1.0844, status: "A" },
  ]);
});

it("replaces a series that has the same key", async () => {
  api.setSeries([buildSeries({ "2027-01-08": 1.2 })]);

  const { series } = await getBody("/latest", { keys: DOLLAR_KEY });

  expect(series.map(({ latest }) => latest.value)).toEqual([1.2]);
});

it("exceeds the search limit in an unfiltered large dataset", async () => {
  expect(await getBody("/search", { keyPattern: "HICP" })).toMatchObject({ status: "limit_exceeded" });
});

it("finds an unpublished series only in the All scheme", async () => {
  expect((await getBody("/search", { query: "wages", scheme: "published" })).series).toHaveLength(0);
  expect((await getBody("/search", { query: "wages", scheme: "all" })).series).toHaveLength(1);
});

it("ignores a dimension's own filter in its facet", async () => {
  const { facets } = await getBody("/search", { keyPattern: "EXR.M.USD..." });

  expect(facets[0].codes.map(({ id }) => id)).toEqual(["D", "M"]);
});

it("limits a fault that is set over HTTP to its path", async () => {
  await client.put("/fault?path=/datasets&status=500");

  expect([await getStatus("/datasets"), await getStatus("/search")]).toEqual([500, 200]);
});

it("delays a response beyond the client's timeout", async () => {
  api.setFault({ delayMs: 60_000 });

  await expect(client.get("/datasets", { timeout: 50 })).rejects.toMatchObject({ code: "ECONNABORTED" });
});

it("logs requests in decoded form", async () => {
  await getBody("/series", { key: "EXR.D.GBP+USD.EUR.SP00.A" });

  expect(api.requests.at(-1)).toBe("/series?key=EXR.D.GBP+USD.EUR.SP00.A");
});
