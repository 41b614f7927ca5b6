import { range } from "d3-array";
import { createFakeAdapters } from "../../../dev/adapters/fakeAdapters";
import { buildCountrySeries, buildLatestSeries } from "../../../dev/fixtures/series";
import { createAppStore } from "../createStore";
import { connectionChanged } from "../networkSlice";
import { resolveEntries } from "./entries";
import { subscriptionEnded, subscriptionStarted } from "./resourcesSlice";
import { clearCache, getCacheSize, loadResources } from "./thunks";

const PATTERN = "HICP.M.DE+FR+IT.N.000000.4D0.ANR";
const COUNTRIES = ["DE", "FR", "IT"].map((code) => buildCountrySeries(code, { "2026-11": 2.1 }));
const [GERMANY] = COUNTRIES;
const NEWER_GERMANY = buildCountrySeries(
  "DE",
  { "2026-11": 2.1, "2026-12": 2.4 },
  { fetchedAt: "2027-01-08T10:00:00Z" },
);

let adapters;
let store;
let httpRequests;

function startStore() {
  store = createAppStore(adapters, "");
  httpRequests = [];
  store.dispatch((_dispatch, _getState, { apiClient }) => {
    apiClient.get = () => new Promise((resolve, reject) => httpRequests.push({ resolve, reject }));
  });
}

const flushPromises = () => new Promise((resolve) => setTimeout(resolve));

async function startLoad(route, id, options) {
  void store.dispatch(loadResources(route, [id], options));
  await flushPromises();
}

async function resolveRequest(index, seriesList) {
  httpRequests.at(index).resolve({ data: { series: seriesList, failures: [], sourceName: "Test source" } });
  await flushPromises();
}

async function rejectRequest(index) {
  httpRequests.at(index).reject(new Error("timeout"));
  await flushPromises();
}

async function completeLoad(route, id, seriesList) {
  await startLoad(route, id);
  await resolveRequest(-1, route === "latest" ? seriesList.map(buildLatestSeries) : seriesList);
}

const getPayloads = (route, id) =>
  resolveEntries(store.getState().resources.entries, `${route}/${id}`).map(({ payload }) => payload);
const getFailure = (route, id) => store.getState().resources.requests[`${route}/${id}`].failure;

beforeEach(() => {
  let currentTime = Date.parse("2027-01-08T12:00:00Z");
  adapters = createFakeAdapters({ getCurrentTime: () => currentTime++ });
  startStore();
});

it("reports no data for a response that lacks the requested series", async () => {
  await completeLoad("series", GERMANY.key, []);

  expect(getFailure("series", GERMANY.key)).toEqual({ reason: "no_data" });
});

describe("while a request is pending", () => {
  beforeEach(() => startLoad("series", PATTERN));

  it("a second load shares it", async () => {
    await startLoad("series", PATTERN);

    expect(httpRequests).toHaveLength(1);
  });

  it("a refresh makes its own request", async () => {
    await startLoad("series", PATTERN, { bypassCache: true });

    expect(httpRequests).toHaveLength(2);
  });

  it("its timeout does not override the success of a refresh", async () => {
    await startLoad("series", PATTERN, { bypassCache: true });
    await resolveRequest(1, COUNTRIES);

    await rejectRequest(0);

    expect(getFailure("series", PATTERN)).toBeNull();
  });

  it("a connection that drops and returns starts a new request", async () => {
    for (const isOnline of [false, true]) {
      store.dispatch(connectionChanged(isOnline));
      await startLoad("series", PATTERN);
    }

    expect(httpRequests).toHaveLength(2);
  });

  it("its response does not refill a cleared cache", async () => {
    store.dispatch(clearCache());

    await resolveRequest(0, COUNTRIES);

    expect(store.dispatch(getCacheSize())).toBe(0);
  });

  it("its response does not replace a newer copy of a member series", async () => {
    await completeLoad("series", GERMANY.key, [NEWER_GERMANY]);

    await resolveRequest(0, COUNTRIES);

    expect(getPayloads("series", GERMANY.key)).toEqual([NEWER_GERMANY]);
  });
});

describe("a latest figure and a history", () => {
  it("expires the history for a newer latest figure, also after a restart", async () => {
    await completeLoad("series", GERMANY.key, [GERMANY]);
    await completeLoad("latest", GERMANY.key, [NEWER_GERMANY]);
    startStore();

    await startLoad("series", GERMANY.key);

    expect(httpRequests).toHaveLength(1);
  });

  it("refetches neither when the device and the server pick different figures from the same fetch", async () => {
    const series = buildCountrySeries("DE", { "2026-12": 2.4, "2027-01": 2.5 });
    await completeLoad("series", series.key, [series]);
    await completeLoad("latest", series.key, [series]);

    await startLoad("series", series.key);

    expect(httpRequests).toHaveLength(2);
  });
});

describe("offline", () => {
  async function loadOffline(route, id) {
    store.dispatch(connectionChanged(false));
    await startLoad(route, id, { bypassCache: true });
    return getPayloads(route, id);
  }

  it("takes the latest figures from cached histories", async () => {
    await completeLoad("series", PATTERN, COUNTRIES);
    startStore();

    expect((await loadOffline("latest", PATTERN)).map(({ latest }) => latest.value)).toEqual([2.1, 2.1, 2.1]);
  });

  it.each([
    ["history", GERMANY, NEWER_GERMANY],
    ["latest figure", NEWER_GERMANY, GERMANY],
  ])("shows the figure of the cached %s if that is the newer copy", async (_, latestSeries, history) => {
    await completeLoad("latest", GERMANY.key, [latestSeries]);
    await completeLoad("series", GERMANY.key, [history]);

    expect(await loadOffline("latest", GERMANY.key)).toMatchObject([{ latest: { value: 2.4 } }]);
  });

  it("keeps the other series of a key pattern when one is removed", async () => {
    await completeLoad("series", PATTERN, COUNTRIES);

    expect(await loadOffline("series", "HICP.M.FR+IT.N.000000.4D0.ANR")).toEqual(COUNTRIES.slice(1));
  });
});

describe("after 100 other series were opened and closed", () => {
  beforeEach(async () => {
    store.dispatch(subscriptionStarted({ id: "open", requestKeys: [`series/${PATTERN}`] }));
    await completeLoad("series", PATTERN, COUNTRIES);
    const otherPattern = `X.${range(100).join("+")}`;
    const otherSeries = range(100).map((code) => ({ ...GERMANY, key: `X.${code}` }));
    store.dispatch(subscriptionStarted({ id: "closed", requestKeys: [`series/${otherPattern}`] }));
    await completeLoad("series", otherPattern, otherSeries);
    store.dispatch(subscriptionEnded("closed"));
    store.dispatch(subscriptionStarted({ id: "next", requestKeys: [] }));
  });

  it("the series of a mounted screen stay in memory", () => {
    expect(getPayloads("series", PATTERN)).toEqual(COUNTRIES);
  });

  it("the oldest unused series leave memory", () => {
    expect(getPayloads("series", "X.0")).toEqual([]);
  });
});
