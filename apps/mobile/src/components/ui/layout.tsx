import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { createStyleVariants } from "@/theme/style-variants";
import { spacing } from "@/theme/tokens";

type Spacing = keyof typeof spacing;

type Props = ViewProps & {
  gap?: Spacing | "none";
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
};

export function Column({ gap = "md", isFlexible, style, ...props }: Props): ReactNode {
  return <View {...props} style={[gap !== "none" && gapStyles[gap], isFlexible && styles.flexible, style]} />;
}

export function Row({ gap = "sm", isWrapping, style, ...props }: Props & { isWrapping?: boolean }): ReactNode {
  return <Column {...props} gap={gap} style={[styles.row, isWrapping && styles.wrapping, style]} />;
}

const gapStyles = createStyleVariants(Object.keys(spacing) as Spacing[], (name) => ({ gap: spacing[name] }));

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  wrapping: { flexWrap: "wrap" },
  flexible: { flex: 1, minWidth: 0 },
});
