import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { spacing } from "@/theme/tokens";

type Props = ViewProps & {
  gap?: keyof typeof spacing | "none";
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
};

export function Column({ gap = "md", isFlexible, style, ...props }: Props): ReactNode {
  return <View {...props} style={[gap !== "none" && { gap: spacing[gap] }, isFlexible && styles.flexible, style]} />;
}

export function Row({ gap = "sm", isWrapping, style, ...props }: Props & { isWrapping?: boolean }): ReactNode {
  return <Column {...props} gap={gap} style={[styles.row, isWrapping && styles.wrapping, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  wrapping: { flexWrap: "wrap" },
  flexible: { flex: 1, minWidth: 0 },
});
