import type { ReactElement } from "react";
import { View } from "react-native";
import { createStylesHook } from "../theme/createStylesHook";
import { RADII, SPACING } from "../theme/metrics";
import { useLayoutClass } from "../theme/useLayoutClass";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { TextButton } from "./TextButton";

export interface NoticeProps {
  message: string;
  detail?: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

/** The dark bar of banners and toasts. */
export function Notice({ message, detail, icon, action }: NoticeProps): ReactElement {
  const styles = useStyles();
  const isStacked = useLayoutClass() === "stacked";
  return (
    <View style={styles.bar}>
      {icon && !isStacked && <Icon name={icon} color="noticeText" />}
      <View accessible role="alert" style={styles.texts}>
        <Text color="noticeText">{message}</Text>
        {detail !== undefined && (
          <Text variant="small" color="noticeText">
            {detail}
          </Text>
        )}
      </View>
      {action && <TextButton {...action} color="noticeAction" style={isStacked && styles.stackedAction} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    flexWrap: "wrap",
    columnGap: SPACING.gap,
    paddingHorizontal: SPACING.card,
    borderRadius: RADII.control,
    backgroundColor: colors.noticeSurface,
  },
  texts: { flex: 1, paddingVertical: 12 },
  stackedAction: { width: "100%" },
}));
