import { createFakeAdapters, type FakeAdapters } from "../../dev/adapters/fakeAdapters";
import { buildSeries } from "../../dev/fixtures/series";
import type { Selection } from "../../src/modules/selection/selection";
import { createAppStore, type AppStore } from "../../src/store/createStore";
import { saveSelection } from "../../src/store/user/selectionThunks";
import { loadStoredState } from "../../src/store/user/storageThunks";

/** A literal, so that a change of the app's key, which would orphan users' state, fails the tests. */
export const STORAGE_KEY = "persist:user";

/** Gives each test of the file a store on fresh fake adapters, with no screens and no API. */
export function setUpStore() {
  const harness = {
    adapters: undefined as unknown as FakeAdapters,
    store: undefined as unknown as AppStore,
    currentTime: 0,

    /** Creates the store at once, and resolves when its read has ended. */
    start() {
      harness.store = createAppStore(harness.adapters, "");
      return harness.store.dispatch(loadStoredState());
    },
    flushChanges: () => harness.store.dispatch((_dispatch, _getState, { persistence }) => persistence.flushChanges()),
    async restart() {
      await harness.flushChanges();
      await harness.start();
    },

    setStoredText: (text: string) => harness.adapters.stateStorage.setItem(STORAGE_KEY, text),
    getStoredText: () => harness.adapters.stateStorage.getItem(STORAGE_KEY),
    getRecords: () => harness.store.getState().savedSelections.records,
    getNames: () => harness.getRecords().map(({ name }) => name),

    saveSelection(name: string, overrides: Partial<Selection> = {}) {
      const series = buildSeries({ "2027-01-07": 1.1 });
      const selection: Selection = { seriesKeys: [series.key], range: "5Y", view: "chart", transformation: "level" };
      return harness.store.dispatch(saveSelection(name, { ...selection, ...overrides }, [series]));
    },
  };

  beforeEach(() => {
    harness.currentTime = Date.parse("2027-01-08T12:00:00Z");
    harness.adapters = createFakeAdapters({ getCurrentTime: () => harness.currentTime });
  });

  afterEach(async () => {
    await harness.flushChanges();
    jest.restoreAllMocks();
  });

  return harness;
}

/** Makes `method` of the state storage reject until the returned mock is restored. */
export function failStorageMethod(adapters: FakeAdapters, method: "getItem" | "setItem") {
  jest.spyOn(console, "warn").mockImplementation(() => {});
  return jest.spyOn(adapters.stateStorage, method).mockRejectedValue(new Error(`${method} failed`));
}
