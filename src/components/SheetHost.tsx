import { PortalProvider } from "@gorhom/portal";
import {
  createContext,
  use,
  useEffect,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from "react";
import { StyleSheet, View } from "react-native";

const SheetCountContext = createContext<Dispatch<SetStateAction<number>>>(() => {});

/** Hides the screens from screen readers while the calling sheet is mounted. */
export function useSheetModality(): void {
  const setSheetCount = use(SheetCountContext);
  useEffect(() => {
    setSheetCount((count) => count + 1);
    return () => setSheetCount((count) => count - 1);
  }, [setSheetCount]);
}

/** Renders every open sheet above `children`. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [sheetCount, setSheetCount] = useState(0);
  return (
    <SheetCountContext value={setSheetCount}>
      <PortalProvider>
        {/* If this view were collapsable, each change of `aria-hidden` would reparent the native stack. */}
        <View aria-hidden={sheetCount > 0} collapsable={false} style={styles.screens}>
          {children}
        </View>
      </PortalProvider>
    </SheetCountContext>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
