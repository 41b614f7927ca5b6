import { Component, type ReactElement, type ReactNode } from "react";
import { SafeAreaView } from "react-native-safe-area-context";
import { createStylesHook } from "../theme/createStylesHook";
import { EmptyState } from "./EmptyState";

function ErrorFallback({ onRestart }: { onRestart: () => void }): ReactElement {
  return (
    <SafeAreaView style={useStyles().screen}>
      <EmptyState
        icon="alert-circle-outline"
        title="Something went wrong"
        message="Your saved selections and settings are safe."
        action={{ label: "Restart", onPress: onRestart }}
      />
    </SafeAreaView>
  );
}

export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <ErrorFallback onRestart={() => this.setState({ hasError: false })} />;
  }
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
