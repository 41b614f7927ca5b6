import type { Category, Dataset } from "../../src/modules/api/types";

const AREA_DIMENSION_ID = "REF_AREA";

const DIMENSION_NAMES: Record<string, string> = {
  FREQ: "Frequency",
  REF_AREA: "Reference area",
  CURRENCY: "Currency",
  ICP_ITEM: "Item",
  ICP_SUFFIX: "Measure",
};

/** The first dimension is FREQ. One that `idByPosition` omits gets a generic id and name. */
function buildDataset(
  id: string,
  name: string,
  dimensionCount: number,
  idByPosition: Record<number, string> = { 2: AREA_DIMENSION_ID },
): Dataset {
  const dimensions = Array.from({ length: dimensionCount }, (_, index) => {
    const position = index + 1;
    const dimensionId = position === 1 ? "FREQ" : (idByPosition[position] ?? `DIMENSION_${position}`);
    return {
      id: dimensionId,
      name: DIMENSION_NAMES[dimensionId] ?? `Dimension ${position}`,
      position,
      isGeography: dimensionId === AREA_DIMENSION_ID,
    };
  });
  return { id, name, published: true, successorDatasetId: null, dimensions };
}

export const DATASETS: Dataset[] = [
  buildDataset("EXR", "Exchange rates", 5, { 2: "CURRENCY" }),
  buildDataset("FM", "Financial market data", 7),
  buildDataset("BSI", "Balance sheet items", 11),
  buildDataset("MIR", "Bank interest rate statistics", 10),
  buildDataset("EST", "Euro short-term rate", 3, {}),
  buildDataset("IRS", "Long-term interest rates", 9, { 2: AREA_DIMENSION_ID, 7: "CURRENCY_TRANS" }),
  buildDataset("GFS", "Government finance statistics", 18, { 3: AREA_DIMENSION_ID }),
  buildDataset("HICP", "Consumer prices", 6, { 2: AREA_DIMENSION_ID, 4: "ICP_ITEM", 6: "ICP_SUFFIX" }),
  buildDataset("LFSI", "Labour force survey", 7),
  buildDataset("MNA", "National accounts", 14, { 3: AREA_DIMENSION_ID }),
  { ...buildDataset("ICP", "Consumer prices until 2025", 6), successorDatasetId: "HICP" },
  { ...buildDataset("EWT", "Wage tracker", 8), published: false },
  { ...buildDataset("BLS", "Bank lending survey", 10), published: false },
];

export const CATEGORIES: Category[] = [
  { id: "01", name: "Policy and exchange rates", parentId: null, datasetIds: ["EXR", "FM"] },
  { id: "02", name: "Money, credit and banking", parentId: null, datasetIds: ["BSI", "MIR"] },
  { id: "04", name: "Markets and interest rates", parentId: null, datasetIds: ["EST", "FM", "IRS", "MIR"] },
  { id: "05", name: "Economy and prices", parentId: null, datasetIds: ["HICP", "GFS", "LFSI", "MNA", "EWT", "ICP"] },
  { id: "09", name: "ECB surveys", parentId: null, datasetIds: ["BLS"] },
];

export function findDataset(keyOrId: string): Dataset | undefined {
  return DATASETS.find(({ id }) => id === keyOrId.split(".")[0]);
}
