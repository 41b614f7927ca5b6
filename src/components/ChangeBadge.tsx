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

  const label =
    showsPercent && !format.isPercentage && percent !== null
      ? `${absoluteText} (${formatPercentChange(percent, format.decimals, decimalSeparator)})`
      : absoluteText;
  return absolute > 0 ? (
    <Badge label={label} tone="accent" icon="caret-up" />
  ) : (
    <Badge label={label} tone="decrease" icon="caret-down" />
  );
}
