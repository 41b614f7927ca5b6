import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { useAdapters } from "../../../adapters/AdaptersContext";
import type { Choropleth } from "../../../modules/map/choropleth";
import { buildMapDrawing } from "../../../modules/map/drawing";
import { DRAWING_SIZE } from "../../../modules/map/geometry";
import { MAX_CONTENT_WIDTH, SPACING } from "../../../theme/metrics";
import { useTheme } from "../../../theme/ThemeContext";
import { MapCallout } from "./MapCallout";

interface MapAreaProps {
  choropleth: Choropleth;
  selectedCountryCode: string | null;
  onSelectCountry: (countryCode: string | null) => void;
}

export function MapArea({ choropleth, selectedCountryCode, onSelectCountry }: MapAreaProps): ReactElement {
  const { MapView } = useAdapters();
  const { colors } = useTheme();
  const width = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - 2 * SPACING.screen;
  const height = Math.ceil(DRAWING_SIZE.height * Math.max(width / DRAWING_SIZE.width, 1));
  return (
    <View>
      <MapCallout choropleth={choropleth} selectedCountryCode={selectedCountryCode} />
      <View accessible role="img" aria-label="Map of the EU. The ranking below lists the figure of each country.">
        <View aria-hidden>
          <MapView
            drawing={buildMapDrawing(choropleth, colors, selectedCountryCode)}
            height={height}
            onSelectCountry={onSelectCountry}
          />
        </View>
      </View>
    </View>
  );
}
