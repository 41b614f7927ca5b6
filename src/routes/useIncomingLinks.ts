import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useAdapters } from "../adapters/AdaptersContext";
import { parseLink } from "../modules/selection/link";
import type { StackScreenProps } from "./types";

export function useIncomingLinks(): void {
  const { subscribeToLinks } = useAdapters();
  const navigation = useNavigation<StackScreenProps<"Main">["navigation"]>();
  useEffect(
    () =>
      subscribeToLinks((url) => {
        const link = parseLink(url);
        if (link.kind === "selection") navigation.push("Series", link.selection);
        if (link.kind === "invalid") navigation.push("InvalidLink", { message: link.message });
      }),
    [subscribeToLinks, navigation],
  );
}
