import { countGraphemes } from "unicode-segmenter/grapheme";

export const MAX_NAME_LENGTH = 60;

const VISIBLE_CHARACTER = /[^\s\p{Cc}\p{Cf}]/u;

/** Returns the form in which a name is stored. */
export function normalizeName(text: string): string {
  return text.normalize("NFC").replace(/\s+/g, " ").trim();
}

/** Counts grapheme clusters, so an accented letter, a flag or any other emoji is one character. */
export function countNameCharacters(text: string): number {
  return countGraphemes(normalizeName(text));
}

function foldCase(text: string): string {
  // JavaScript has no case folding. The round trip also equates ß with ss, and ς with σ.
  return normalizeName(text).toLowerCase().toUpperCase().normalize("NFC");
}

/** Returns the message for the first rule that `text` breaks, or null if it is a valid name. */
export function validateName(text: string, reservedNames: string[]): string | null {
  if (!VISIBLE_CHARACTER.test(text)) return "Enter a name.";
  if (countNameCharacters(text) > MAX_NAME_LENGTH) return `Use ${MAX_NAME_LENGTH} characters or fewer.`;
  if (reservedNames.map(foldCase).includes(foldCase(text))) return "A selection with this name exists.";
  return null;
}
