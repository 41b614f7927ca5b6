import type { ReactElement, Ref } from "react";
import { StyleSheet, Text, View } from "react-native";
import { SvgXml } from "react-native-svg";
import { describeFetchTime, describeSource, getExportTitle } from "../../../modules/export/captions";
import type { ExportRequest } from "../../../modules/export/exportRequest";
import { buildChartGraphic } from "../../../modules/export/graphic/chartGraphic";
import { buildMapGraphic } from "../../../modules/export/graphic/mapGraphic";
import { LIGHT_COLORS } from "../../../theme/colors";
import { buildLogoSvg } from "../../../theme/logo";
import { TEXT_STYLES, type TextVariant } from "../../../theme/typography";

const GRAPHIC_WIDTH = 680;
const MARGIN = 30;
const LOGO_SIZE = 22;

interface ImageTextProps {
  variant: TextVariant;
  color?: "text" | "textMuted";
  children: string;
}

/** The image looks the same on every device, whatever its appearance and text size. */
function ImageText({ variant, color = "text", children }: ImageTextProps): ReactElement {
  return (
    <Text allowFontScaling={false} style={[TEXT_STYLES[variant], { color: LIGHT_COLORS[color] }]}>
      {children}
    </Text>
  );
}

interface ExportImageProps {
  ref: Ref<View>;
  request: ExportRequest;
}

/** The view that is captured as the PNG. It lies outside the screen. */
export function ExportImage({ ref, request }: ExportImageProps): ReactElement {
  const { caption, imageRows, note } =
    buildMapGraphic(request, GRAPHIC_WIDTH) ?? buildChartGraphic(request, GRAPHIC_WIDTH);
  return (
    <View ref={ref} collapsable={false} aria-hidden style={styles.image}>
      <View>
        <ImageText variant="figure">{getExportTitle(request.data)}</ImageText>
        <ImageText variant="caption" color="textMuted">
          {caption}
        </ImageText>
      </View>
      {imageRows.map((images, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {images.map(({ svg, width, height }, index) => (
            <SvgXml key={index} xml={svg} width={width} height={height} />
          ))}
        </View>
      ))}
      {note !== "" && (
        <ImageText variant="axis" color="textMuted">
          {note}
        </ImageText>
      )}
      <View style={styles.footer}>
        <View style={styles.attribution}>
          <ImageText variant="axis" color="textMuted">
            {`${describeSource(request)}\n${describeFetchTime(request.origin)}`}
          </ImageText>
        </View>
        <SvgXml xml={buildLogoSvg()} width={LOGO_SIZE} height={LOGO_SIZE} />
        <ImageText variant="captionStrong">Eurogauge</ImageText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  image: {
    position: "absolute",
    left: -4 * GRAPHIC_WIDTH,
    bottom: 0,
    width: GRAPHIC_WIDTH + 2 * MARGIN,
    gap: 12,
    padding: MARGIN,
    backgroundColor: LIGHT_COLORS.surface,
  },
  row: { flexDirection: "row" },
  footer: {
    flexDirection: "row",
    alignItems: "center",
    gap: 7,
    paddingTop: 12,
    borderTopWidth: 1,
    borderTopColor: LIGHT_COLORS.border,
  },
  attribution: { flex: 1, paddingRight: MARGIN },
});
