import type { ReactNode } from "react";
import { Text as NativeText, StyleSheet, type TextProps } from "react-native";
import { textColorStyles, type TextColor } from "@/theme/style-variants";
import { colors, typography } from "@/theme/tokens";

type Props = TextProps & { variant?: keyof typeof typography; color?: TextColor };

export function Text({ variant = "body", color, style, ...props }: Props): ReactNode {
  return <NativeText {...props} style={[styles.base, styles[variant], color && textColorStyles[color], style]} />;
}

const styles = StyleSheet.create({
  base: { color: colors.text, fontVariant: ["tabular-nums"] },
  ...typography,
});
