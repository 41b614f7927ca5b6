import { useLayoutEffect, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "./Text";
import { useMeasuredSize } from "./useMeasuredSize";

const TEXT_PROPS = { variant: "heading", maxFontSizeMultiplier: 1.3 } as const;

export interface ScreenTitleProps {
  title: string;
  onTitleTruncationChange?: (isTruncated: boolean) => void;
}

export function ScreenTitle({ title, onTitleTruncationChange }: ScreenTitleProps): ReactElement {
  const [lineSize, onLineLayout] = useMeasuredSize();
  const [wrappedSize, onWrappedLayout] = useMeasuredSize();
  const isTruncated = lineSize.height > 0 && Math.round(wrappedSize.height / lineSize.height) > 1;
  useLayoutEffect(() => onTitleTruncationChange?.(isTruncated), [onTitleTruncationChange, isTruncated]);

  return (
    <View style={styles.title}>
      <Text role="heading" numberOfLines={1} onLayout={onLineLayout} {...TEXT_PROPS}>
        {title}
      </Text>
      {onTitleTruncationChange && (
        <View aria-hidden onLayout={onWrappedLayout} style={styles.wrappedCopy}>
          <Text {...TEXT_PROPS}>{title}</Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  wrappedCopy: { position: "absolute", left: 0, right: 0, bottom: 0, opacity: 0, pointerEvents: "none" },
});
