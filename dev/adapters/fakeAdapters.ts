import type { Adapters, StateStorageAdapter } from "../../src/adapters/types";
import { SvgMapView } from "../../src/components/map/SvgMapView";
import { createFakeCacheFiles } from "./fakeCacheFiles";
import { FakeDatePicker } from "./FakeDatePicker";
import { createFakeExports, type FakeExports } from "./fakeExports";
import { createFakeNetwork, type FakeNetwork } from "./fakeNetwork";

export interface FakeAdapters extends Adapters {
  network: FakeNetwork;
  exports: FakeExports;
  /** The texts passed to `copyText`, oldest first. */
  copiedTexts: string[];
  /** Delivers `url` as the system would. */
  openLink: (url: string) => void;
}

function createFakeStateStorage(): StateStorageAdapter {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

/** In-memory adapters for the browser preview and the tests. */
export function createFakeAdapters(overrides: Partial<FakeAdapters> = {}): FakeAdapters {
  const copiedTexts: string[] = [];
  const linkListeners = new Set<(url: string) => void>();
  return {
    cacheFiles: createFakeCacheFiles(),
    stateStorage: createFakeStateStorage(),
    network: createFakeNetwork(),
    exports: createFakeExports(),
    MapView: SvgMapView,
    DatePicker: FakeDatePicker,
    appVersion: "1.0.0",
    getCurrentTime: () => Date.now(),
    createUuid: () => crypto.randomUUID(),
    copiedTexts,
    copyText: async (text) => void copiedTexts.push(text),
    subscribeToLinks(listener) {
      linkListeners.add(listener);
      return () => linkListeners.delete(listener);
    },
    openLink: (url) => linkListeners.forEach((listener) => listener(url)),
    playSelectionHaptic: () => {},
    setNativeAppearance: () => {},
    lockOrientation: async () => {},
    ...overrides,
  };
}
