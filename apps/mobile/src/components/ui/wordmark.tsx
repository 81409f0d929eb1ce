import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radii, spacing } from "@/theme/tokens";
import { Text } from "./text";

export function Wordmark(): ReactNode {
  return (
    <View style={styles.wordmark}>
      <Text variant="figure" color={colors.primary}>
        Traslia
      </Text>
      <View style={styles.dot} />
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: { flexDirection: "row", alignItems: "baseline", gap: spacing.xxs },
  dot: { width: 6, height: 6, backgroundColor: colors.gold, borderRadius: radii.pill },
});
