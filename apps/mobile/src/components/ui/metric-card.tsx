import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, spacing } from "@/theme/tokens";
import { Card } from "./card";
import { Text } from "./text";
import { Touchable } from "./touchable";

type Props = { value: string; label: string; onPress?: () => void };

/** Put several in a wrapping `Row`; they share its width. */
export function MetricCard({ value, label, onPress }: Props): ReactNode {
  const Container = onPress ? Touchable : View;
  return (
    <Card isFlush style={styles.card}>
      <Container onPress={onPress} style={styles.content}>
        <Text variant="figure" color={colors.primary}>
          {value}
        </Text>
        <Text variant="label">{label}</Text>
      </Container>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, minWidth: 100, alignSelf: "stretch" },
  content: { flexGrow: 1, padding: spacing.md, paddingLeft: spacing.lg, backgroundColor: colors.card },
});
