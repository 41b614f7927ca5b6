import type { NetworkAdapter } from "../../src/adapters/types";

export interface FakeNetwork extends NetworkAdapter {
  setOnline(isOnline: boolean): void;
}

export function createFakeNetwork(): FakeNetwork {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isCurrentlyOnline = true;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isCurrentlyOnline);
      return () => listeners.delete(listener);
    },
    setOnline(isOnline) {
      isCurrentlyOnline = isOnline;
      for (const listener of listeners) listener(isOnline);
    },
  };
}
