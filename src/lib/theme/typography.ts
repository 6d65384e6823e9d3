import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Literata_400Regular } from "@expo-google-fonts/literata/400Regular";
import { Literata_400Regular_Italic } from "@expo-google-fonts/literata/400Regular_Italic";
import { Literata_600SemiBold } from "@expo-google-fonts/literata/600SemiBold";
import MaterialDesignIcons from "@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf";
import { StyleSheet } from "react-native";

/** Keyed by font family. Each weight is its own family, so no style sets `fontWeight`. */
export const FONT_ASSETS = {
  Inter_400Regular,
  Inter_600SemiBold,
  Literata_400Regular,
  Literata_400Regular_Italic,
  Literata_600SemiBold,
  // The icon library would load its font after the first frame, which would have no icons.
  MaterialDesignIcons,
};

export const FONTS = {
  sans: "Inter_400Regular",
  sansBold: "Inter_600SemiBold",
  serif: "Literata_400Regular",
  serifItalic: "Literata_400Regular_Italic",
  serifBold: "Literata_600SemiBold",
} satisfies Record<string, keyof typeof FONT_ASSETS>;

/** Literata's own line height. Less clips the circumflex of Ĥ. */
export const SERIF_LINE_HEIGHT_RATIO = 1.48;

export const TEXT_STYLES = StyleSheet.create({
  title: { fontFamily: FONTS.serifBold, fontSize: 26, lineHeight: 38 },
  subtitle: { fontFamily: FONTS.serifBold, fontSize: 22, lineHeight: 32 },
  reading: { fontFamily: FONTS.serif, fontSize: 20, lineHeight: 40 },
  partOfSpeech: { fontFamily: FONTS.serifItalic, fontSize: 15, lineHeight: 22 },
  barTitle: { fontFamily: FONTS.sansBold, fontSize: 17, lineHeight: 24 },
  large: { fontFamily: FONTS.sans, fontSize: 18, lineHeight: 26 },
  body: { fontFamily: FONTS.sans, fontSize: 16, lineHeight: 23 },
  bodyStrong: { fontFamily: FONTS.sansBold, fontSize: 16, lineHeight: 23 },
  secondary: { fontFamily: FONTS.sans, fontSize: 14, lineHeight: 20 },
  secondaryStrong: { fontFamily: FONTS.sansBold, fontSize: 14, lineHeight: 20 },
  heading: { fontFamily: FONTS.sansBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.sans, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: FONTS.sansBold, fontSize: 12, lineHeight: 16 },
});

export type TextVariant = keyof typeof TEXT_STYLES;

/** Font sizes of Esperanto words. */
export const WORD_SIZES = { table: 16, row: 19, title: 26, card: 30, detail: 40 };

/** Bars and docked controls grow less than content does, as the system's own bars do. */
export const MAX_BAR_FONT_SCALE = 1.3;
