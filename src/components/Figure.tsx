import type { ReactElement } from "react";
import { formatFigure, type FigureFormat } from "../modules/format/figure";
import { useSettings } from "../store/hooks";
import type { TextVariant } from "../theme/typography";
import { Text } from "./Text";

interface FigureProps {
  value: number | null;
  format: FigureFormat;
  variant: TextVariant;
}

/** A headline value in the user's number format. It is never truncated: a cut number is a wrong number. */
export function Figure({ value, format, variant }: FigureProps): ReactElement {
  const { decimalSeparator } = useSettings();
  return <Text variant={variant}>{formatFigure(value, format, decimalSeparator)}</Text>;
}
