import { registerRootComponent } from "expo";
import { TextInput } from "react-native";
import { App } from "../../src/App";
import { readApiUrl } from "../../src/config";
import { createFakeAdapters } from "../adapters/fakeAdapters";
import { createBrowserExports } from "./browserExports";

// The bottom sheet's text field calls this function, which react-native-web has only under its former name.
Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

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
