import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { RequestFailure } from "../modules/api/client";
import { formatTimestampDate } from "../modules/format/date";
import type { LoadState } from "../store/resources/useResources";
import { SPACING } from "../theme/metrics";
import { EmptyState } from "./EmptyState";
import type { IconName } from "./Icon";
import { Notice, type NoticeProps } from "./Notice";
import { ScreenScrollView } from "./ScreenScrollView";

export const NO_DATA_TITLE = "No data for this selection.";
const UNAVAILABLE_TITLE = "Data service unavailable";

function describeFailure(failure: RequestFailure): { icon: IconName; title: string; message: string } {
  switch (failure.reason) {
    case "offline":
      return {
        icon: "cloud-offline-outline",
        title: "You are offline",
        message: "This data is not on your device yet.\nConnect to the internet to load it.",
      };
    case "unavailable":
      return {
        icon: "cloud-offline-outline",
        title: UNAVAILABLE_TITLE,
        message: "The data could not be loaded.\nPlease try again in a moment.",
      };
    case "no_data":
      return {
        icon: "file-tray-outline",
        title: NO_DATA_TITLE,
        message: "The ECB has no figures for it at the moment.",
      };
    case "invalid":
      return { icon: "alert-circle-outline", title: "This request is not valid", message: failure.detail };
  }
}

/** Returns the banner above data that may be out of date. */
function getAgeNotice({ origin, isOffline, isStale, failure, refresh }: LoadState): NoticeProps | null {
  if (!origin) return null;
  const date = formatTimestampDate(origin.fetchedAt);
  if (isOffline) return { icon: "cloud-offline-outline", message: `Offline – showing data from ${date}.` };
  const fallback = { detail: `Showing data from ${date}.`, action: { label: "Retry", onPress: refresh } };
  if (failure?.reason === "unavailable")
    return { icon: "alert-circle-outline", message: UNAVAILABLE_TITLE, ...fallback };
  return isStale ? { icon: "time-outline", message: "The ECB has not answered yet", ...fallback } : null;
}

interface LoadStateViewProps {
  state: LoadState;
  /** Replaces the title of every failure that leaves nothing to show. */
  failureTitle?: string;
  /** For content that is useful without data: a failure is then a banner above it and does not replace it. */
  keepsContent?: boolean;
  /** Shown until data arrives. Without it, `children` are shown and render their own skeletons. */
  skeleton?: ReactElement;
  children: ReactNode;
}

/** Renders the loading, offline, error and empty states of a data screen around its content. */
export function LoadStateView({
  state,
  failureTitle,
  keepsContent,
  skeleton,
  children,
}: LoadStateViewProps): ReactElement {
  const { origin, isLoading, failure, refresh } = state;
  let banner = getAgeNotice(state);
  if (!origin && !isLoading && failure) {
    const { icon, title, message } = describeFailure(failure);
    const action = { label: "Retry", onPress: refresh };
    if (!keepsContent) {
      return (
        <ScreenScrollView>
          <EmptyState icon={icon} title={failureTitle ?? title} message={message} action={action} />
        </ScreenScrollView>
      );
    }
    banner = { icon, message: title, action };
  }

  return (
    <View aria-busy={!origin && isLoading} style={styles.container}>
      {banner && (
        <View aria-live="polite" collapsable={false} style={styles.banner}>
          <Notice {...banner} />
        </View>
      )}
      {origin ? children : (skeleton ?? children)}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  banner: { paddingHorizontal: SPACING.screen, paddingBottom: SPACING.gap },
});
