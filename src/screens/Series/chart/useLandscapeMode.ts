import { useFocusEffect, useIsFocused, useNavigation } from "@react-navigation/native";
import { useCallback } from "react";
import { useAdapters } from "../../../adapters/AdaptersContext";
import { useBackButton } from "../../../components/useBackButton";

/** While the screen has the focus, locks it in landscape and makes Android's back button call `onClose`. */
export function useLandscapeMode(onClose: () => void): void {
  const { lockOrientation } = useAdapters();
  const navigation = useNavigation();

  useFocusEffect(
    useCallback(() => {
      void lockOrientation("landscape");
      // The iOS back swipe would leave the whole Series view, and reveal the previous screen in landscape.
      navigation.setOptions({ gestureEnabled: false });
      return () => {
        void lockOrientation("portrait");
        navigation.setOptions({ gestureEnabled: true });
      };
    }, [lockOrientation, navigation]),
  );

  useBackButton(onClose, useIsFocused());
}
