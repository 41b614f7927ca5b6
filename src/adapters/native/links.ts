import { addEventListener, getLinkingURL } from "expo-linking";

// Delivered once: a restart after an error must not reopen the link that may have caused it.
let launchUrl = getLinkingURL();

export function subscribeToLinks(listener: (url: string) => void): () => void {
  const subscription = addEventListener("url", ({ url }) => listener(url));
  // The navigator accepts actions only after the effects of its first render have run.
  const timer = setTimeout(() => {
    if (launchUrl) listener(launchUrl);
    launchUrl = null;
  });
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}
