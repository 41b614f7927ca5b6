import type { ReactElement } from "react";
import { View } from "react-native";
import { createStylesHook } from "../theme/createStylesHook";
import { MIN_TOUCH_SIZE, RADII, SPACING } from "../theme/metrics";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface NoticeProps {
  message: string;
  detail?: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

/** The dark bar of banners and toasts. */
export function Notice({ message, detail, icon, action }: NoticeProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      {icon && <Icon name={icon} color="noticeText" />}
      <View accessible role="alert" style={styles.texts}>
        <Text color="noticeText">{message}</Text>
        {detail !== undefined && (
          <Text variant="small" color="noticeText">
            {detail}
          </Text>
        )}
      </View>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="label" color="noticeAction">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.gap,
    paddingHorizontal: SPACING.card,
    borderRadius: RADII.control,
    backgroundColor: colors.noticeSurface,
  },
  texts: { flex: 1, paddingVertical: 12 },
  action: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, alignItems: "flex-end", justifyContent: "center" },
}));
