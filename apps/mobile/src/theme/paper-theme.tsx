import { IBMPlexSans_400Regular } from "@expo-google-fonts/ibm-plex-sans/400Regular";
import { IBMPlexSans_600SemiBold } from "@expo-google-fonts/ibm-plex-sans/600SemiBold";
import { IBMPlexSans_700Bold } from "@expo-google-fonts/ibm-plex-sans/700Bold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { configureFonts, DefaultTheme, type MD3Theme, type ProviderProps } from "react-native-paper";
import { colors, fonts, tones } from "./tokens";

export const FONT_SOURCES = { IBMPlexSans_400Regular, IBMPlexSans_600SemiBold, IBMPlexSans_700Bold, ...Ionicons.font };

/** Paper and its date pickers ask for Material icon names. */
const IONICON_BY_MATERIAL_NAME: Record<string, keyof typeof Ionicons.glyphMap> = {
  "calendar-blank": "calendar-outline",
  "chevron-left": "chevron-back",
  "chevron-right": "chevron-forward",
  "chevron-down": "chevron-down",
  "chevron-up": "chevron-up",
  "clock-outline": "time-outline",
  "keyboard-outline": "keypad-outline",
  "menu-down": "chevron-down",
  "menu-up": "chevron-up",
  "pencil-outline": "pencil-outline",
};

export const paperSettings: ProviderProps["settings"] = {
  icon: ({ name, color, size }) => (
    <Ionicons aria-hidden name={IONICON_BY_MATERIAL_NAME[name] ?? "close"} color={color} size={size} />
  ),
};

// Paper's Babel plugin maps `DefaultTheme` but not its alias `MD3LightTheme`, which would import the whole library.
export const paperTheme: MD3Theme = {
  ...DefaultTheme,
  fonts: configureFonts({ config: { fontFamily: fonts.regular, letterSpacing: 0 } }),
  colors: {
    ...DefaultTheme.colors,
    primary: colors.primary,
    primaryContainer: colors.tint,
    onPrimaryContainer: colors.primary,
    secondary: colors.primary,
    secondaryContainer: colors.tint,
    onSecondaryContainer: colors.primary,
    tertiary: colors.gold,
    tertiaryContainer: tones.warning.fill,
    onTertiaryContainer: tones.warning.text,
    background: colors.page,
    onBackground: colors.text,
    surface: colors.card,
    onSurface: colors.text,
    surfaceVariant: tones.neutral.fill,
    onSurfaceVariant: colors.muted,
    outline: colors.muted,
    outlineVariant: colors.border,
    error: tones.error.text,
    inverseSurface: colors.text,
    inverseOnSurface: colors.card,
    inversePrimary: tones.warning.border,
    backdrop: colors.scrim,
    elevation: {
      level0: "transparent",
      level1: colors.card,
      level2: colors.card,
      level3: colors.card,
      level4: colors.card,
      level5: colors.card,
    },
  },
};
