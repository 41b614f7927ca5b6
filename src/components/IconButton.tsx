import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { ColorName } from "../theme/colors";
import { MIN_TOUCH_SIZE } from "../theme/metrics";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  size?: number;
  color?: ColorName;
}

export function IconButton({ icon, label, onPress, size = 24, color }: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: "center", justifyContent: "center" },
});
