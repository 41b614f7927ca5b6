import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { BrandTile } from "../../../components/BrandTile";
import { Card } from "../../../components/Card";
import { Icon, type IconName } from "../../../components/Icon";
import { IconTile } from "../../../components/IconTile";
import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import type { Basket, BasketId } from "../../../modules/baskets/baskets";
import type { BasketFigure } from "../../../store/resources/useBasketFigures";
import { createStylesHook } from "../../../theme/createStylesHook";
import { SPACING } from "../../../theme/metrics";
import { useTheme } from "../../../theme/ThemeContext";
import { useLayoutClass } from "../../../theme/useLayoutClass";
import { CardFigure } from "./CardFigure";

const CARD_DETAILS: Record<BasketId, { icon: IconName; caption: string }> = {
  key_indicators: { icon: "speedometer-outline", caption: "ECB deposit rate" },
  exchange_rates: { icon: "swap-horizontal-outline", caption: "US dollars per euro" },
  prices: { icon: "pricetag-outline", caption: "Annual inflation" },
  government_finance: { icon: "business-outline", caption: "Debt, % of GDP" },
  monetary_aggregates: { icon: "cash-outline", caption: "M3, annual growth" },
  bank_interest_rates: { icon: "home-outline", caption: "New mortgages" },
};

interface BasketCardProps {
  basket: Basket;
  figure: BasketFigure;
  isHero: boolean;
  isFullWidth: boolean;
  onPress: () => void;
}

export function BasketCard({ basket, figure, isHero, isFullWidth, onPress }: BasketCardProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const isNarrow = useLayoutClass() === "narrow";
  const { icon, caption } = CARD_DETAILS[basket.id];
  return (
    <Touchable onPress={onPress} style={styles.target}>
      <Card style={[styles.card, isHero && styles.heroCard]}>
        {isHero && (
          <LinearGradient
            colors={[colors.accentSurface, colors.surface]}
            start={{ x: 0, y: 0 }}
            end={{ x: 0.9, y: 1 }}
            style={StyleSheet.absoluteFill}
          />
        )}
        <View style={isNarrow && !isFullWidth ? styles.stackedHeader : styles.header}>
          {isHero ? <BrandTile size={36} /> : <IconTile icon={icon} />}
          <Text variant={isHero ? "heading" : "label"} style={styles.title}>
            {basket.title}
          </Text>
          {isHero && <Icon name="chevron-forward" size={18} color="textMuted" />}
        </View>
        <CardFigure caption={caption} figure={figure} isHero={isHero} isFullWidth={isFullWidth} />
      </Card>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  target: { flexGrow: 1 },
  card: { flexGrow: 1, gap: 8, padding: 12 },
  heroCard: { padding: SPACING.card, borderColor: colors.accentBorder },
  header: { flexDirection: "row", alignItems: "center", gap: 8 },
  stackedHeader: { gap: 6 },
  title: { flexGrow: 1, flexShrink: 1 },
}));
