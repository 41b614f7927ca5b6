import { roundToDecimals } from "../format/number";

export interface Change {
  absolute: number;
  /** Null when the previous value is zero. */
  percent: number | null;
}

interface ChangeInput {
  latest: number;
  previous: number;
  decimals: number;
}

/** Subtracts without the binary error that makes 2.15 − 2.1 round down to 0.0. */
export function subtractValues(minuend: number, subtrahend: number): number {
  const magnitude = Math.max(Math.abs(minuend), Math.abs(subtrahend), 1);
  const reliableDecimals = Math.max(14 - Math.floor(Math.log10(magnitude)), 0);
  return Number((minuend - subtrahend).toFixed(reliableDecimals));
}

export function computePercentChange(latest: number, previous: number): number | null {
  return previous === 0 ? null : (subtractValues(latest, previous) / Math.abs(previous)) * 100;
}

export function computeChange({ latest, previous, decimals }: ChangeInput): Change {
  const percent = computePercentChange(latest, previous);
  return {
    absolute: roundToDecimals(subtractValues(latest, previous), decimals),
    percent: percent === null ? null : roundToDecimals(percent, decimals),
  };
}
