import type { ReactElement } from "react";
import { EmptyState } from "../EmptyState";
import { useScheme } from "./useScheme";

/** `isPartial` means that only some series were searched, so a match may still exist. */
export function NoMatchState({ isPartial }: { isPartial: boolean }): ReactElement {
  const [scheme, setScheme] = useScheme();
  const isPublished = scheme === "published";
  const texts = isPartial
    ? {
        title: "Nothing found so far",
        message: "Not every series was searched. Try other words, or browse the categories.",
      }
    : {
        title: isPublished ? "No published series match" : "No series match",
        message: isPublished
          ? "Try other words or fewer filters, or include the series that are not published."
          : "Try other words or fewer filters.",
      };
  return (
    <EmptyState
      icon="search-outline"
      {...texts}
      action={isPublished ? { label: "Search all series", onPress: () => setScheme("all") } : undefined}
    />
  );
}
