import Papa from "papaparse";
import type { Series } from "../api/types";

const CSV_COLUMNS = ["series_key", "title", "period", "value", "unit", "status"];

/** Text that a spreadsheet would run as a formula. A negative number starts with a minus too, and is exempt. */
const FORMULA_SYNTAX = /^(?!-\d+(\.\d+)?$)[=+\-@\t\r]/;

/** Writes every digit of `value`. `String` alone uses an exponent below 1e-6 and from 1e21. */
function formatWithoutExponent(value: number): string {
  const text = String(value);
  if (!text.includes("e")) return text;
  const [mantissa = "", exponentText] = text.split("e");
  const exponent = Number(exponentText);
  const digits = mantissa.replace(/\D/g, "");
  const magnitude = exponent < 0 ? `0.${"0".repeat(-exponent - 1)}${digits}` : digits.padEnd(exponent + 1, "0");
  return value < 0 ? `-${magnitude}` : magnitude;
}

/** Returns one RFC 4180 row per observation, series by series and oldest first. */
export function buildCsv(seriesList: Series[]): string {
  const rows = seriesList.flatMap(({ key, title, unit, observations }) =>
    observations.map(({ period, value, status }) => [
      key,
      title,
      period,
      value === null ? null : formatWithoutExponent(value),
      unit,
      status,
    ]),
  );
  return Papa.unparse([CSV_COLUMNS, ...rows], { escapeFormulae: FORMULA_SYNTAX });
}
