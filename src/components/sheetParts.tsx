import {
  BottomSheetBackdrop,
  useBottomSheet,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from "@gorhom/bottom-sheet";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { createStylesHook } from "../theme/createStylesHook";
import { RADII, SPACING } from "../theme/metrics";
import { Touchable } from "./Touchable";

const NO_ACCESSIBILITY_PROPS = { accessible: false, accessibilityRole: null, accessibilityLabel: null };

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  const { close } = useBottomSheet();
  return (
    <BottomSheetBackdrop
      {...props}
      {...NO_ACCESSIBILITY_PROPS}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      pressBehavior="none"
    >
      {/* Without `onAccessibilityTap`, VoiceOver taps the backdrop's centre, which a tall sheet covers. */}
      <Touchable
        aria-label="Close"
        onPress={() => close()}
        onAccessibilityTap={() => close()}
        style={StyleSheet.absoluteFill}
      />
    </BottomSheetBackdrop>
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

function Handle(): ReactElement {
  return <View style={useStyles().handle} />;
}

/** Replaces the parts of `BottomSheet` that screen readers would announce as adjustable controls with no actions. */
export const SHEET_PART_PROPS = {
  ...NO_ACCESSIBILITY_PROPS,
  backdropComponent: Backdrop,
  backgroundComponent: Background,
  handleComponent: Handle,
};

const useStyles = createStylesHook((colors) => ({
  background: { borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet, backgroundColor: colors.surface },
  handle: {
    alignSelf: "center",
    width: 38,
    height: 4,
    marginVertical: SPACING.gap,
    borderRadius: RADII.pill,
    backgroundColor: colors.seriesMuted,
  },
}));
