import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { Button } from "../../../components/Button";
import { Icon } from "../../../components/Icon";
import { SELECTION_VIEWS } from "../../../components/selectionViews";
import { Sheet } from "../../../components/Sheet";
import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import { selectionSchema, type SelectionView } from "../../../modules/selection/selection";
import { createStylesHook } from "../../../theme/createStylesHook";
import { MIN_TOUCH_SIZE, RADII } from "../../../theme/metrics";
import { useLayoutClass } from "../../../theme/useLayoutClass";

interface ViewTabsProps {
  activeView: SelectionView;
  onChange: (view: SelectionView) => void;
  mapUnavailableReason: string | null;
  onOpenByCountry: (() => void) | null;
}

export function ViewTabs({ activeView, onChange, mapUnavailableReason, onOpenByCountry }: ViewTabsProps): ReactElement {
  const styles = useStyles();
  const isStacked = useLayoutClass() === "stacked";
  const [isReasonOpen, setIsReasonOpen] = useState(false);

  function handleByCountryPress(): void {
    setIsReasonOpen(false);
    onOpenByCountry?.();
  }

  return (
    <View role="tablist" style={styles.tabs}>
      {selectionSchema.entries.view.options.map((view) => {
        const { label, icon } = SELECTION_VIEWS[view];
        const isActive = view === activeView;
        // The tab stays pressable, so that it can say why there is no map.
        const isUnavailable = view === "map" && mapUnavailableReason !== null;
        const color = isActive ? "buttonText" : "textMuted";
        return (
          <Touchable
            key={view}
            role="tab"
            aria-label={isUnavailable ? `${label}, unavailable` : label}
            aria-selected={isActive}
            onPress={() => (isUnavailable ? setIsReasonOpen(true) : onChange(view))}
            style={[styles.tab, isActive && styles.activeTab, isUnavailable && styles.unavailableTab]}
          >
            {!isStacked && <Icon name={icon} size={17} color={color} />}
            <Text variant="label" color={color} maxFontSizeMultiplier={1.6}>
              {label}
            </Text>
          </Touchable>
        );
      })}
      <Sheet isOpen={isReasonOpen} onClose={() => setIsReasonOpen(false)} title="No map for this selection">
        <Text color="textMuted">{mapUnavailableReason}</Text>
        {onOpenByCountry && <Button label="Open by country" onPress={handleByCountryPress} />}
        <Button label="OK" variant="secondary" onPress={() => setIsReasonOpen(false)} />
      </Sheet>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  tabs: { flexDirection: "row", gap: 8 },
  tab: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: RADII.tab,
    backgroundColor: colors.surfaceMuted,
  },
  activeTab: { backgroundColor: colors.button },
  unavailableTab: { opacity: 0.45 },
}));
