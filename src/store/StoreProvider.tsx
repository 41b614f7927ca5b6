import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { Provider } from "react-redux";
import { useAdapters } from "../adapters/AdaptersContext";
import { createAppStore } from "./createStore";
import { connectionChanged } from "./networkSlice";
import { StoredStateGate } from "./user/StoredStateGate";

interface StoreProviderProps {
  apiUrl: string;
  children: ReactNode;
}

export function StoreProvider({ apiUrl, children }: StoreProviderProps): ReactElement {
  const adapters = useAdapters();
  const [store] = useState(() => createAppStore(adapters, apiUrl));
  useEffect(
    () => adapters.network.subscribe((isOnline) => store.dispatch(connectionChanged(isOnline))),
    [adapters, store],
  );
  return (
    <Provider store={store}>
      <StoredStateGate>{children}</StoredStateGate>
    </Provider>
  );
}
