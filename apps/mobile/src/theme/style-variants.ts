import { StyleSheet, type TextStyle } from "react-native";
import { colors, tones } from "./tokens";

/** A registered style per key. react-native-web compiles these once, and an inline style on every render. */
export function createStyleVariants<Key extends string, Style extends TextStyle>(
  keys: readonly Key[],
  getStyle: (key: Key) => Style,
): Record<Key, Style> {
  return StyleSheet.create(Object.fromEntries(keys.map((key) => [key, getStyle(key)]))) as Record<Key, Style>;
}

const TEXT_COLORS = [...Object.values(colors), ...Object.values(tones).map((tone) => tone.text)];

export type TextColor = (typeof TEXT_COLORS)[number];

export const textColorStyles = createStyleVariants(TEXT_COLORS, (color) => ({ color }));
