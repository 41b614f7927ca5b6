import type { IsoDate } from "../series/period";

const MAX_FILE_NAME_BYTES = 255;
const FALLBACK_NAME = "Eurogauge";

/** Characters that a sender's or a recipient's file system rejects, or that a file URI reserves. */
const RESERVED_CHARACTERS = /[\\/:*?"<>|[\]{}^`#\p{Cc}\p{Cs}]+/gu;

function truncateToBytes(text: string, maxByteCount: number): string {
  const encoder = new TextEncoder();
  let truncatedText = "";
  let byteCount = 0;
  for (const character of text) {
    // iOS stores a name in its decomposed form, which is the longer one.
    byteCount += encoder.encode(character.normalize("NFD")).length;
    if (byteCount > maxByteCount) break;
    truncatedText += character;
  }
  return truncatedText;
}

/** Returns `<name>_<yyyymmdd>.<extension>`, with `name` reduced to what every file system accepts. */
export function buildFileName(name: string, date: IsoDate, extension: string): string {
  const suffix = `_${date.replaceAll("-", "")}.${extension}`;
  const safeName = name
    .normalize("NFC")
    .replace(/\s+/g, " ")
    .replace(RESERVED_CHARACTERS, "-")
    // A leading dot hides a file, and a leading hyphen reads as a command-line option.
    .replace(/^[-. ]+|[-. ]+$/g, "");
  return truncateToBytes(safeName || FALLBACK_NAME, MAX_FILE_NAME_BYTES - suffix.length) + suffix;
}
