import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/theme/tokens";

type Props = { minFieldWidth?: number; children: ReactNode };

/** Fields side by side, wrapping when they would be narrower than `minFieldWidth`. */
export function FieldRow({ minFieldWidth = 140, children }: Props): ReactNode {
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (child) => child && <View style={[styles.field, { flexBasis: minFieldWidth }]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
  field: { flexGrow: 1, flexShrink: 1 },
});
