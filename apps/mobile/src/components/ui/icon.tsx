import Ionicons from "@expo/vector-icons/Ionicons";
import { memo, type ReactNode } from "react";
import { StyleSheet, Text } from "react-native";
import { textColorStyles, type TextColor } from "@/theme/style-variants";
import { colors } from "@/theme/tokens";

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; size?: number; color?: TextColor };

/**
 * Decorative: the enclosing control or the adjacent text carries the meaning.
 * `App` loads the font, so the glyph is plain text: `<Ionicons>` scans the page's font rules on every mount.
 */
export const Icon = memo(function Icon({ name, size = 20, color = colors.muted }: Props): ReactNode {
  return (
    <Text
      aria-hidden
      selectable={false}
      allowFontScaling={false}
      style={[styles.icon, textColorStyles[color], { fontSize: size }]}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
});

const styles = StyleSheet.create({
  icon: { fontFamily: Ionicons.getFontFamily(), fontWeight: "normal", fontStyle: "normal" },
});
