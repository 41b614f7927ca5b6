import { NunitoSans_400Regular } from "@expo-google-fonts/nunito-sans/400Regular";
import { NunitoSans_700Bold } from "@expo-google-fonts/nunito-sans/700Bold";
import { NunitoSans_800ExtraBold } from "@expo-google-fonts/nunito-sans/800ExtraBold";
import { FONT_FAMILIES } from "./typography";

export const FONT_ASSETS = {
  [FONT_FAMILIES.regular]: NunitoSans_400Regular,
  [FONT_FAMILIES.bold]: NunitoSans_700Bold,
  [FONT_FAMILIES.extraBold]: NunitoSans_800ExtraBold,
};
