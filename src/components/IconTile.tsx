import type { ReactElement } from "react";
import { View } from "react-native";
import { createStylesHook } from "../theme/createStylesHook";
import { RADII } from "../theme/metrics";
import { Icon, type IconName } from "./Icon";

export function IconTile({ icon }: { icon: IconName }): ReactElement {
  return (
    <View style={useStyles().tile}>
      <Icon name={icon} size={18} color="accentText" />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    width: 32,
    height: 32,
    borderRadius: RADII.tile,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.accentSurface,
  },
}));
