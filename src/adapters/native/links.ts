import { addEventListener, clearInitialURL, getLinkingURL } from "expo-linking";

export function subscribeToLinks(listener: (url: string) => void): () => void {
  function deliverUrl(url: string | null): void {
    // A restart after an error must not reopen the link that may have caused it.
    clearInitialURL();
    if (url) listener(url);
  }

  const subscription = addEventListener("url", ({ url }) => deliverUrl(url));
  // The navigator accepts actions only after the effects of its first render have run.
  const timer = setTimeout(() => deliverUrl(getLinkingURL()));
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}
