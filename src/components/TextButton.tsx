import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { ColorName } from "../theme/colors";
import { MIN_TOUCH_SIZE } from "../theme/metrics";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

interface TextButtonProps extends Omit<TouchableProps, "children"> {
  label: string;
  color?: ColorName;
}

export function TextButton({ label, color = "accentText", style, ...props }: TextButtonProps): ReactElement {
  return (
    <Touchable style={[styles.button, style]} {...props}>
      <Text variant="label" color={color} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, alignItems: "flex-end", justifyContent: "center" },
});
