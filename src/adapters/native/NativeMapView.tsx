import Constants from "expo-constants";
import { Fragment, memo, useMemo, useRef, type ReactElement } from "react";
import { Platform } from "react-native";
import MapView, { LocalTile, Polygon, type LatLng } from "react-native-maps";
import { SvgMapView } from "../../components/map/SvgMapView";
import { EU_BOUNDS, type Bounds } from "../../modules/map/bounds";
import type { MapShape } from "../../modules/map/drawing";
import type { Coordinates } from "../../modules/map/geometry";
import { findCountryCode } from "../../modules/map/hitTest";
import type { MapViewProps } from "../mapView";

function listCorners({ west, south, east, north }: Bounds): LatLng[] {
  return [
    { longitude: west, latitude: south },
    { longitude: west, latitude: north },
    { longitude: east, latitude: north },
    { longitude: east, latitude: south },
  ];
}

const EU_CORNERS = listCorners(EU_BOUNDS);
// Without a base map, both platforms show a placeholder background in a colour of their own.
const SEA_CORNERS = listCorners({ west: -70, south: -20, east: 100, north: 84 });
const INITIAL_REGION = {
  longitude: (EU_BOUNDS.west + EU_BOUNDS.east) / 2,
  latitude: (EU_BOUNDS.south + EU_BOUNDS.north) / 2,
  longitudeDelta: EU_BOUNDS.east - EU_BOUNDS.west,
  latitudeDelta: EU_BOUNDS.north - EU_BOUNDS.south,
};

// A fixed camera leaves every drag to the page's scroll view.
const FIXED_CAMERA_PROPS = {
  scrollEnabled: false,
  zoomEnabled: false,
  zoomControlEnabled: false,
  rotateEnabled: false,
  pitchEnabled: false,
};

const ShapePolygons = memo(function ShapePolygons({
  id,
  geometry,
  fill,
  stroke,
  strokeWidth,
}: MapShape): ReactElement[] {
  const rings = useMemo(
    () =>
      (geometry.coordinates.flat() as Coordinates[][]).map((ring) =>
        ring.map(([longitude, latitude]) => ({ longitude, latitude })),
      ),
    [geometry],
  );
  return rings.map((ring, index) => (
    <Polygon
      key={index}
      testID={`map-shape-${id}`}
      coordinates={ring}
      fillColor={fill}
      strokeColor={stroke}
      strokeWidth={strokeWidth}
      lineJoin="round"
    />
  ));
});

function PolygonMapView({ drawing, height, onSelectCountry }: MapViewProps): ReactElement {
  const { seaColor, landShapes, overlayShapes } = drawing;
  const mapRef = useRef<MapView>(null);
  const fitToEu = (): void => mapRef.current?.fitToCoordinates(EU_CORNERS, { animated: false });

  // Polygons have no working zIndex: Apple Maps moves one to the front whenever a prop changes, and the Android view
  // loses track of a child that is inserted before another. So the overlays mount again, last, after every change.
  const overlayKey = [...landShapes, ...overlayShapes].map(({ id, fill }) => id + fill).join();

  return (
    <MapView
      ref={mapRef}
      testID="native-map"
      style={{ height }}
      mapType="none"
      initialRegion={INITIAL_REGION}
      onMapReady={fitToEu}
      {...FIXED_CAMERA_PROPS}
      // A polygon's own onPress has no hit slop and fires in addition to this one, so no polygon is tappable.
      onPress={({ nativeEvent: { coordinate } }) =>
        onSelectCountry(findCountryCode([coordinate.longitude, coordinate.latitude]))
      }
    >
      {/* Apple Maps ignores mapType="none". A tile layer replaces its base map, even if no tile file exists. */}
      {Platform.OS === "ios" && <LocalTile pathTemplate="/no-base-map/{z}/{x}/{y}" tileSize={256} />}
      <Polygon testID="map-sea" coordinates={SEA_CORNERS} fillColor={seaColor} strokeColor={seaColor} />
      {landShapes.map((shape) => (
        <ShapePolygons key={shape.id} {...shape} />
      ))}
      <Fragment key={overlayKey}>
        {overlayShapes.map((shape) => (
          <ShapePolygons key={shape.id} {...shape} />
        ))}
      </Fragment>
    </MapView>
  );
}

export function NativeMapView(props: MapViewProps): ReactElement {
  // Google's map view crashes the app if the manifest has no API key.
  if (Platform.OS === "android" && !Constants.expoConfig?.extra?.hasGoogleMapsApiKey) return <SvgMapView {...props} />;
  // A new view fits its camera to the new height, and keeps a recoloured sea behind the land.
  return <PolygonMapView key={`${props.height} ${props.drawing.seaColor}`} {...props} />;
}
