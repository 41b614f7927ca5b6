import type { ReactElement, ReactNode } from "react";
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from "react-native";

export interface TouchableProps extends Omit<PressableProps, "style" | "children"> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a button by default, dimmed while pressed. */
export function Touchable({ style, role = "button", ...props }: TouchableProps): ReactElement {
  return <Pressable role={role} style={({ pressed }) => [style, pressed && styles.pressed]} {...props} />;
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
});
