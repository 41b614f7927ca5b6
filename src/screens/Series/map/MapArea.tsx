import type { ReactElement } from "react";
import { View } from "react-native";
import { useAdapters } from "../../../adapters/AdaptersContext";
import type { Choropleth } from "../../../modules/map/choropleth";
import { buildMapDrawing } from "../../../modules/map/drawing";
import { DRAWING_SIZE } from "../../../modules/map/geometry";
import { useTheme } from "../../../theme/ThemeContext";
import { useContentWidth } from "../../../theme/useContentWidth";
import { MapCallout } from "./MapCallout";

interface MapAreaProps {
  choropleth: Choropleth;
  selectedCountryCode: string | null;
  onSelectCountry: (countryCode: string | null) => void;
}

export function MapArea({ choropleth, selectedCountryCode, onSelectCountry }: MapAreaProps): ReactElement {
  const { MapView } = useAdapters();
  const { colors } = useTheme();
  const width = useContentWidth();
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
