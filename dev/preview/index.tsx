import { registerRootComponent } from "expo";
import { App } from "../../src/App";
import { readApiUrl } from "../../src/config";
import { createFakeAdapters } from "../adapters/fakeAdapters";
import { createBrowserExports } from "./browserExports";
import { emulateNativeBehavior } from "./nativeBehavior";

emulateNativeBehavior();

const adapters = createFakeAdapters({
  exports: createBrowserExports(),
  stateStorage: {
    getItem: async (key) => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async (key) => localStorage.removeItem(key),
  },
  // The page address "/#series?key=…" stands for the link "eurogauge://series?key=…".
  subscribeToLinks(listener) {
    const timer = setTimeout(() => listener(`eurogauge://${location.hash.slice(1)}`));
    return () => clearTimeout(timer);
  },
});
adapters.network.setOnline(navigator.onLine);
window.addEventListener("online", () => adapters.network.setOnline(true));
window.addEventListener("offline", () => adapters.network.setOnline(false));

registerRootComponent(() => <App adapters={adapters} apiUrl={readApiUrl()} />);
