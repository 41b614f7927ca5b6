import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Svg, { Path } from "react-native-svg";
import type { MapViewProps } from "../../adapters/mapView";
import type { MapShape } from "../../modules/map/drawing";
import { DRAWING_SIZE, PROJECTION } from "../../modules/map/geometry";
import { findCountryCode } from "../../modules/map/hitTest";
import { getPathData, VIEW_BOX } from "../../modules/map/mapSvg";

/** A finger that moves further, in points, is scrolling the page. */
const MAX_TAP_DISTANCE = 10;

// SvgXml would parse the 150 kB of `renderMapSvg` again on every slider step.
const ShapePath = memo(function ShapePath({ id, geometry, ...paint }: MapShape): ReactElement {
  return <Path testID={`map-shape-${id}`} d={getPathData(geometry)} strokeLinejoin="round" {...paint} />;
});

export function SvgMapView({ drawing, height, onSelectCountry }: MapViewProps): ReactElement {
  const scale = height / DRAWING_SIZE.height;
  const tap = Gesture.Tap()
    .withTestId("map-tap")
    .maxDistance(MAX_TAP_DISTANCE)
    .runOnJS(true)
    .onStart(({ x, y }) => {
      const coordinates = PROJECTION.invert?.([x / scale, y / scale]);
      if (coordinates) onSelectCountry(findCountryCode(coordinates));
    });
  return (
    <GestureDetector gesture={tap} touchAction="pan-y">
      <View style={[styles.map, { backgroundColor: drawing.seaColor }]}>
        <Svg testID="svg-map" width={DRAWING_SIZE.width * scale} height={height} viewBox={VIEW_BOX}>
          {[...drawing.landShapes, ...drawing.overlayShapes].map((shape) => (
            <ShapePath key={shape.id} {...shape} />
          ))}
        </Svg>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  map: { alignSelf: "center" },
});
