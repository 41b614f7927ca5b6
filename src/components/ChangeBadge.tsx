import type { ReactElement } from "react";
import { formatAbsoluteChange, formatPercentChange, type FigureFormat } from "../modules/format/figure";
import { computeChange } from "../modules/series/change";
import { useSettings } from "../store/hooks";
import { Badge } from "./Badge";

interface ChangeBadgeProps {
  format: FigureFormat;
  latest: number | null;
  previous: number | null | undefined;
  /** Adds the percent change, unless the series is itself measured in percent. */
  showsPercent?: boolean;
}

export function ChangeBadge({ format, latest, previous, showsPercent = false }: ChangeBadgeProps): ReactElement | null {
  const { decimalSeparator } = useSettings();
  if (typeof latest !== "number" || typeof previous !== "number") return null;

  const { absolute, percent } = computeChange({ latest, previous, decimals: format.decimals });
  const absoluteText = formatAbsoluteChange(absolute, format, decimalSeparator);
  if (absolute === 0) return <Badge label={absoluteText} />;

  // In a series with no decimals, a real change can round to 0%.
  const label =
    showsPercent && !format.isPercentage && percent !== null && percent !== 0
      ? `${absoluteText} (${formatPercentChange(percent, format.decimals, decimalSeparator)})`
      : absoluteText;
  return absolute > 0 ? (
    <Badge label={label} tone="accent" icon="caret-up" />
  ) : (
    <Badge label={label} tone="decrease" icon="caret-down" />
  );
}
