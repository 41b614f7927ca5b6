import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import type { ReactElement } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { AdaptersContext } from "./adapters/AdaptersContext";
import type { Adapters } from "./adapters/types";
import { ErrorBoundary } from "./components/ErrorBoundary";
import { ToastHost } from "./components/Toast";
import { RootNavigator } from "./routes/RootNavigator";
import { StoreProvider } from "./store/StoreProvider";
import { FONT_ASSETS } from "./theme/fontAssets";
import { ThemeProvider } from "./theme/ThemeProvider";

interface AppProps {
  adapters: Adapters;
  apiUrl: string;
}

export function App({ adapters, apiUrl }: AppProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Ionicons.font });
  if (!areFontsLoaded && !fontError) return null;
  return (
    <AdaptersContext value={adapters}>
      <StoreProvider apiUrl={apiUrl}>
        <ThemeProvider>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <ErrorBoundary>
                <RootNavigator />
              </ErrorBoundary>
              <ToastHost />
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </ThemeProvider>
      </StoreProvider>
    </AdaptersContext>
  );
}
