import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";
import { SourceNote, UpdatedTime } from "../../components/DataOriginText";
import { IconButton } from "../../components/IconButton";
import { LoadStateView } from "../../components/LoadStateView";
import { Screen } from "../../components/Screen";
import { ScreenScrollView } from "../../components/ScreenScrollView";
import { SectionTitle } from "../../components/SectionTitle";
import { BASKETS } from "../../modules/baskets/baskets";
import { useBasketFigures } from "../../store/resources/useBasketFigures";
import { useDatasetList } from "../../store/resources/useResources";
import { SPACING } from "../../theme/metrics";
import { useLayoutClass } from "../../theme/useLayoutClass";
import { BasketCard } from "./components/BasketCard";

const ENTRANCE_INTERVAL_MS = 45;
const HEADLINE_ITEMS = BASKETS.map((basket) => basket.series[0]);

export function HomeScreen(): ReactElement {
  const navigation = useNavigation();
  const figures = useBasketFigures(HEADLINE_ITEMS);
  const isStacked = useLayoutClass() === "stacked";
  const isFullWidth = (index: number): boolean => isStacked || index === 0 || index === BASKETS.length - 1;
  // Loaded at start, so that the explorer opens at once and offline. Its failure shows only there.
  useDatasetList();

  const searchButton = (
    <IconButton
      icon="search-outline"
      label="Search"
      onPress={() => navigation.navigate("Main", { screen: "Explorer", params: { focusSearch: true } })}
    />
  );

  return (
    <Screen title="Euro area" navigationButton="menu" headerAction={searchButton}>
      <LoadStateView state={figures} keepsContent>
        <ScreenScrollView onRefresh={figures.refresh}>
          <SectionTitle title="Latest figures" trailing={<UpdatedTime origin={figures.origin} />} />
          <View style={styles.grid}>
            {BASKETS.map((basket, index) => (
              <Animated.View
                key={basket.id}
                entering={FadeInDown.delay(index * ENTRANCE_INTERVAL_MS)}
                style={isFullWidth(index) ? styles.fullWidthCell : styles.halfWidthCell}
              >
                <BasketCard
                  basket={basket}
                  figure={figures.getFigure(basket.series[0])}
                  isHero={index === 0}
                  isFullWidth={isFullWidth(index)}
                  onPress={() => navigation.navigate("Basket", { basketId: basket.id })}
                />
              </Animated.View>
            ))}
          </View>
          <SourceNote origin={figures.origin} />
        </ScreenScrollView>
      </LoadStateView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.gap },
  fullWidthCell: { width: "100%" },
  // Two cells grow to fill a row.
  halfWidthCell: { width: "40%", flexGrow: 1 },
});
