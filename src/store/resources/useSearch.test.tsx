import { act, renderHook } from "@testing-library/react-native";
import { Provider } from "react-redux";
import { createFakeAdapters } from "../../../dev/adapters/fakeAdapters";
import { createAppStore } from "../createStore";
import { useSearch } from "./useSearch";

/** The requests in order of arrival. Each stays pending until the test settles it. */
const mockRequests = [];
let mockIsFocused = true;

jest.mock("@react-navigation/native", () => {
  const navigation = { isFocused: () => mockIsFocused, addListener: () => () => {} };
  return { useIsFocused: navigation.isFocused, useNavigation: () => navigation };
});
jest.mock("../../modules/api/client", () => ({
  ...jest.requireActual("../../modules/api/client"),
  createApiClient: () => ({
    get: (url) => new Promise((resolve, reject) => mockRequests.push({ url, resolve, reject })),
  }),
}));

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

function resolveRequest(requestIndex, datasetId, status = "complete") {
  const origin = { sourceName: "Sample", fetchedAt: "2027-01-08T09:41:00Z" };
  const data = { status, series: [], facets: [], datasetIds: [datasetId], ...origin };
  return act(async () => mockRequests[requestIndex].resolve({ data }));
}

const rejectRequest = (requestIndex) => act(async () => mockRequests[requestIndex].reject(new Error("status 503")));

function renderSearch() {
  const store = createAppStore(createFakeAdapters(), "");
  const { result, rerender } = renderHook(useSearch, {
    initialProps: { query: "" },
    wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
  });
  return {
    result,
    getShownDatasetId: () => result.current.result?.response.datasetIds[0],
    async typeQuery(query, pauseMs = 250) {
      rerender({ query });
      await advanceTime(pauseMs);
    },
  };
}

beforeEach(() => {
  jest.useFakeTimers();
  mockRequests.length = 0;
  mockIsFocused = true;
});

it("sends one request once typing pauses", async () => {
  const { typeQuery } = renderSearch();

  await typeQuery("g", 100);
  await typeQuery("gd", 200);
  await typeQuery(" gdp ");

  expect(mockRequests.map(({ url }) => url)).toEqual(["/search?query=gdp&scheme=published"]);
});

it("never replaces a later search with the slow response to an earlier one", async () => {
  const { typeQuery, getShownDatasetId } = renderSearch();
  await typeQuery("debt");
  await typeQuery("dollar");

  await resolveRequest(1, "EXR");
  await resolveRequest(0, "GFS");

  expect(getShownDatasetId()).toBe("EXR");
});

it("keeps the preceding results while the next search is pending", async () => {
  const { result, typeQuery, getShownDatasetId } = renderSearch();
  await typeQuery("debt");
  await resolveRequest(0, "GFS");

  await typeQuery("dollar");

  expect([getShownDatasetId(), result.current.isPending]).toEqual(["GFS", true]);
});

it("drops the preceding results when the next search fails", async () => {
  const { result, typeQuery } = renderSearch();
  await typeQuery("debt");
  await resolveRequest(0, "GFS");

  await typeQuery("dollar");
  await rejectRequest(1);

  expect(result.current).toMatchObject({ result: null, failure: { reason: "unavailable" } });
});

it("ends the search as soon as the text is cleared", async () => {
  const { result, typeQuery } = renderSearch();
  await typeQuery("debt");
  await resolveRequest(0, "GFS");

  await typeQuery("", 0);

  expect(result.current).toMatchObject({ isActive: false, result: null });
});

describe("while the server is loading", () => {
  async function startLoadingSearch() {
    const search = renderSearch();
    await search.typeQuery("hicp.m");
    await resolveRequest(0, "HICP", "loading");
    await advanceTime(1_000);
    return search;
  }

  it("polls until the status changes", async () => {
    const { result } = await startLoadingSearch();
    await resolveRequest(1, "HICP", "loading");
    await advanceTime(1_000);

    await resolveRequest(2, "HICP");
    await advanceTime(5_000);

    expect([result.current.result.response.status, mockRequests.length]).toEqual(["complete", 3]);
  });

  it("does not poll behind another screen", async () => {
    await startLoadingSearch();

    mockIsFocused = false;
    await resolveRequest(1, "HICP", "loading");
    await advanceTime(5_000);

    expect(mockRequests).toHaveLength(2);
  });

  it("reports a failed poll in place of the interim response", async () => {
    const { result } = await startLoadingSearch();

    await rejectRequest(1);

    expect(result.current).toMatchObject({ result: null, failure: { reason: "unavailable" } });
  });
});
