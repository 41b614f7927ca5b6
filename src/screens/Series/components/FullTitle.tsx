import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";
import { Text } from "../../../components/Text";
import { MAX_CONTENT_WIDTH } from "../../../theme/metrics";

const BACK_BUTTON_WIDTH = 56;
const COMPARE_BUTTON_WIDTH = 122;
const AVERAGE_CHARACTER_WIDTH = 9.6;

/** Repeats a title that the header is likely to truncate. */
export function FullTitle({ title }: { title: string }): ReactElement | null {
  const { width, fontScale } = useWindowDimensions();
  const requiredWidth = BACK_BUTTON_WIDTH + (title.length * AVERAGE_CHARACTER_WIDTH + COMPARE_BUTTON_WIDTH) * fontScale;
  if (requiredWidth <= Math.min(width, MAX_CONTENT_WIDTH)) return null;
  // A screen reader already reads the header's title in full.
  return (
    <Text aria-hidden variant="bodyStrong">
      {title}
    </Text>
  );
}
