import type { Series, SeriesDimension } from "../../src/modules/api/types";
import { BASKETS, getItemKeys, type BasketItem } from "../../src/modules/baskets/baskets";
import { EU_COUNTRIES, findEuCountry } from "../../src/modules/series/countries";
import { buildSeries } from "../fixtures/series";
import { buildCalendars, type Calendars } from "./calendars";
import { findDataset } from "./datasets";
import { getMeasure } from "./measures";

const POLICY_RATE_STEP_DAYS = 20;
const ICP_DISCONTINUED_AT = Date.parse("2026-01-15");

const LABELS: Record<string, Record<string, string>> = {
  FREQ: { A: "Annual", Q: "Quarterly", M: "Monthly", D: "Daily", B: "Daily - businessweek" },
  REF_AREA: { U2: "Euro area", I9: "Euro area (20)", I10: "Euro area (21)" },
  CURRENCY: { USD: "US dollar", GBP: "Pound sterling", JPY: "Japanese yen", CHF: "Swiss franc" },
  ICP_SUFFIX: { ANR: "Annual rate of change", INX: "Index" },
  ICP_ITEM: {
    "000000": "Total",
    "070000": "Transport",
    FOOD00: "Food",
    IGXE00: "Industrial goods",
    NRGY00: "Energy",
    SERV00: "Services",
    XEF000: "Core",
  },
};

const ITEMS: BasketItem[] = [
  ...BASKETS.flatMap((basket) => basket.series),
  // Brings HICP to 224 series, above the search limit.
  { key: "HICP.M.U2.N.070000.4D0.ANR", title: "Transport prices", countryPattern: "HICP.M.{area}.N.070000.4D0.ANR" },
  { key: "EXR.M.USD.EUR.SP00.A", title: "US dollar" },
  { key: "ICP.M.U2.N.000000.4.ANR", title: "Overall price index" },
  { key: "EWT.M.U2.N.WT.INWS._T.4F0.GY", title: "Negotiated wages" },
  { key: "BLS.Q.U2.ALL.O.E.Z.B3.ST.S.WFNET", title: "Credit standards" },
];

function listSeriesKeys(item: BasketItem): string[] {
  // The bond yield pattern lists several currencies; here every country uses the euro.
  const countryKey = item.countryPattern?.replace(/[A-Z+]+\+EUR\+[A-Z+]+/, "EUR");
  const countryKeys = countryKey ? EU_COUNTRIES.map(({ code }) => countryKey.replace("{area}", code)) : [];
  return [...getItemKeys(item), ...countryKeys];
}

function getLabel(dimension: Pick<SeriesDimension, "id" | "isGeography">, code: string): string {
  return (dimension.isGeography && findEuCountry(code)?.name) || (LABELS[dimension.id]?.[code] ?? code);
}

function buildStubSeries(key: string, itemTitle: string, calendars: Calendars, fetchedAt: string): Series {
  const segments = key.split(".");
  const dataset = findDataset(key);
  const periods = calendars[segments[1] ?? ""];
  if (!dataset || !periods) throw new Error(`key "${key}" has no stub dataset or calendar`);

  const dimensions = dataset.dimensions.map(({ position, ...dimension }) => {
    const code = segments[position] ?? "";
    return { ...dimension, code, label: getLabel(dimension, code) };
  });
  const geography = dimensions.find((dimension) => dimension.isGeography);
  const indicator = segments.includes("SP00") ? `${itemTitle}/Euro` : itemTitle;

  const { latestValue, step, ...measure } = getMeasure(key);
  const countryStepCount = EU_COUNTRIES.findIndex(({ code }) => code === geography?.code) + 1;
  const entries = periods.map((period, index) => {
    const age = periods.length - 1 - index;
    const ageStepCount = measure.isPolicyRate ? Math.floor(age / POLICY_RATE_STEP_DAYS) : age;
    return [period, Number((latestValue + step * (countryStepCount - ageStepCount)).toFixed(measure.decimals))];
  });

  return buildSeries(Object.fromEntries(entries), {
    ...measure,
    key,
    datasetId: dataset.id,
    datasetName: dataset.name,
    published: dataset.published,
    successorDatasetId: dataset.successorDatasetId,
    indicator,
    title: geography ? `${indicator} · ${geography.label}` : indicator,
    area: geography ? { dimensionId: geography.id, code: geography.code, name: geography.label } : null,
    dimensions,
    fetchedAt,
    updatedAt: fetchedAt,
  });
}

/** Builds every basket series, its country variants and a few other series, as published at `now`. */
export function buildSeriesByKey(now: number): Map<string, Series> {
  const currentCalendars = buildCalendars(now);
  const fetchedAt = new Date(now).toISOString();
  const seriesList = ITEMS.flatMap((item) => {
    const calendars = item.key.startsWith("ICP.") ? buildCalendars(ICP_DISCONTINUED_AT) : currentCalendars;
    return listSeriesKeys(item).map((key) => buildStubSeries(key, item.title, calendars, fetchedAt));
  });
  return new Map(seriesList.map((series) => [series.key, series]));
}
