import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { colors, sizes, spacing } from "@/theme/tokens";
import { Row } from "./layout";
import { Text } from "./text";

type Props = { label: string; value: string | null | undefined | false; accessory?: ReactNode };

/** A labelled value in a flush `Card`. Renders nothing without a value. */
export function DetailRow({ label, value, accessory }: Props): ReactNode {
  if (!value) return null;
  return (
    <Row gap="md" style={styles.row}>
      <Text variant="detail" style={styles.label}>
        {label}
      </Text>
      <Text selectable variant="strong" style={styles.value}>
        {value}
      </Text>
      {accessory}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.compactRow,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  label: { width: "30%" },
  value: { flex: 1 },
});
