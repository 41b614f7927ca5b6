import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, withDelay, withTiming } from "react-native-reanimated";
import { MAX_QUERY_LENGTH } from "../../modules/search/searchRequest";
import type { Search } from "../../store/resources/useSearch";
import { EmptyState } from "../EmptyState";
import { LoadStateView } from "../LoadStateView";
import { ScreenScrollView } from "../ScreenScrollView";

/** A quick search replaces the results before they dim, so typing causes no flicker. */
const DIM_DELAY_MS = 800;

interface SearchStateViewProps {
  search: Search;
  skeleton: ReactElement;
  children: ReactNode;
}

/** Renders the states in which a search has no results to show, and dims results that await their replacement. */
export function SearchStateView({ search, skeleton, children }: SearchStateViewProps): ReactElement {
  const { isPending } = search;
  const dimStyle = useAnimatedStyle(() => ({
    opacity: isPending ? withDelay(DIM_DELAY_MS, withTiming(0.45)) : withTiming(1, { duration: 120 }),
  }));

  if (search.isQueryTooLong) {
    return (
      <ScreenScrollView>
        <EmptyState
          icon="cut-outline"
          title="This search is too long"
          message={`Use at most ${MAX_QUERY_LENGTH} characters.`}
        />
      </ScreenScrollView>
    );
  }
  return (
    <LoadStateView state={search} skeleton={skeleton}>
      <Animated.View aria-busy={isPending} style={[styles.content, dimStyle]}>
        {children}
      </Animated.View>
    </LoadStateView>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
