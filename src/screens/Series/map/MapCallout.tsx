import type { ReactElement } from "react";
import { View } from "react-native";
import { Figure } from "../../../components/Figure";
import { Flag } from "../../../components/Flag";
import { Icon } from "../../../components/Icon";
import { Text } from "../../../components/Text";
import { formatPeriod } from "../../../modules/format/date";
import { joinParts } from "../../../modules/format/text";
import type { Choropleth } from "../../../modules/map/choropleth";
import { NO_VALUE_LABEL } from "../../../modules/map/legend";
import { describeRank } from "../../../modules/map/ranking";
import { findEuCountry, type Country } from "../../../modules/series/countries";
import { createStylesHook } from "../../../theme/createStylesHook";
import { RADII, SPACING } from "../../../theme/metrics";
import { useLayoutClass } from "../../../theme/useLayoutClass";

interface MapCalloutProps {
  choropleth: Choropleth;
  selectedCountryCode: string | null;
}

function CountryValue({ choropleth, country }: { choropleth: Choropleth; country: Country }): ReactElement {
  const styles = useStyles();
  const { ranking, format, period } = choropleth;
  const row = ranking.find(({ areaCode }) => areaCode === country.code);
  const rankText = row && describeRank(row, ranking);
  return (
    <>
      <View style={styles.heading}>
        <Flag areaCode={country.code} size={18} />
        <Text variant="captionStrong">{country.name}</Text>
      </View>
      {row ? (
        <Figure value={row.value} format={format} variant="figure" />
      ) : (
        <Text variant="heading" color="textMuted">
          {NO_VALUE_LABEL}
        </Text>
      )}
      <Text variant="small" color="textMuted">
        {joinParts(formatPeriod(row?.period ?? period), row?.statusLabel)}
      </Text>
      {rankText && (
        <Text variant="small" color="textMuted">
          {rankText}
        </Text>
      )}
    </>
  );
}

/** Floats over the North Atlantic. Large text would cover countries there, so it then goes above the map. */
export function MapCallout({ choropleth, selectedCountryCode }: MapCalloutProps): ReactElement {
  const styles = useStyles();
  const isStacked = useLayoutClass() === "stacked";
  const country = findEuCountry(selectedCountryCode ?? "");
  return (
    <View accessible role="status" aria-live="polite" style={[styles.callout, !isStacked && styles.floating]}>
      {country ? (
        <CountryValue choropleth={choropleth} country={country} />
      ) : (
        <View style={styles.heading}>
          <Icon name="location-outline" size={15} color="textMuted" />
          <Text variant="small" color="textMuted">
            Tap a country
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  callout: { paddingHorizontal: 12, paddingVertical: 9 },
  floating: {
    position: "absolute",
    zIndex: 1,
    top: SPACING.gap,
    left: SPACING.gap,
    maxWidth: "50%",
    borderRadius: RADII.tab,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 3px 12px ${colors.shadow}`,
    pointerEvents: "none",
  },
  heading: { flexDirection: "row", alignItems: "center", gap: 6 },
}));
