import { DrawerContentScrollView, type DrawerContentComponentProps } from "@react-navigation/drawer";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Badge } from "../components/Badge";
import { BrandTile } from "../components/BrandTile";
import { Icon, type IconName } from "../components/Icon";
import { Text } from "../components/Text";
import { Touchable } from "../components/Touchable";
import { useSourceName } from "../store/resources/useResources";
import { useSavedSelectionCount } from "../store/user/hooks";
import { createStylesHook } from "../theme/createStylesHook";
import { RADII, SPACING } from "../theme/metrics";
import type { DrawerParamList } from "./types";

const MENU_ITEMS: { routeName: keyof DrawerParamList; label: string; icon: IconName }[] = [
  { routeName: "Home", label: "Home", icon: "grid-outline" },
  { routeName: "Explorer", label: "Data explorer", icon: "compass-outline" },
  { routeName: "SavedSelections", label: "Saved selections", icon: "bookmark-outline" },
  { routeName: "Settings", label: "Settings", icon: "settings-outline" },
];

export function SideMenu({ state, navigation }: DrawerContentComponentProps): ReactElement {
  const styles = useStyles();
  const sourceName = useSourceName();
  const savedSelectionCount = useSavedSelectionCount();

  function openRoute(routeName: keyof DrawerParamList): void {
    navigation.navigate(routeName);
    navigation.closeDrawer();
  }

  return (
    <DrawerContentScrollView contentContainerStyle={styles.content}>
      <View style={styles.brand}>
        <BrandTile size={48} />
        <View style={styles.fill}>
          <Text variant="figure" maxFontSizeMultiplier={1.3}>
            Eurogauge
          </Text>
          <Text variant="caption" color="textMuted">
            Euro area statistics
          </Text>
        </View>
      </View>
      <View role="menu" style={styles.menu}>
        {MENU_ITEMS.map(({ routeName, label, icon }) => {
          const isActive = state.routeNames[state.index] === routeName;
          const color = isActive ? "accentText" : "text";
          return (
            <Touchable
              key={routeName}
              role="menuitem"
              aria-selected={isActive}
              onPress={() => openRoute(routeName)}
              style={[styles.item, isActive && styles.activeItem]}
            >
              <Icon name={icon} size={22} color={color} />
              <Text variant="bodyStrong" color={color} style={styles.fill}>
                {label}
              </Text>
              {routeName === "SavedSelections" && savedSelectionCount > 0 && (
                <Badge label={String(savedSelectionCount)} />
              )}
            </Touchable>
          );
        })}
      </View>
      <Text variant="small" color="textMuted" style={styles.attribution}>
        {sourceName !== null && `Source: ${sourceName}\n`}An independent app, not made by the ECB.
      </Text>
    </DrawerContentScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  content: { flexGrow: 1 },
  fill: { flex: 1 },
  brand: { flexDirection: "row", alignItems: "center", gap: 12, padding: SPACING.gap, paddingBottom: 26 },
  menu: { flexGrow: 1, gap: 4 },
  item: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.card,
    minHeight: 52,
    paddingHorizontal: SPACING.card,
    paddingVertical: 6,
    borderRadius: RADII.control,
  },
  activeItem: { backgroundColor: colors.accentSurface },
  attribution: { padding: SPACING.card },
}));
