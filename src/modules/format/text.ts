/** Joins the parts that are present with a middle dot. */
export function joinParts(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(" · ");
}

/** Replaces spaces with no-break spaces, so that a date stays on one line. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(" ", "\u00A0");
}
