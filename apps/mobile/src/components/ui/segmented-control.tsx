import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radii, sizes, spacing } from "@/theme/tokens";
import { Text } from "./text";
import { Touchable } from "./touchable";

export type Option<Value> = { value: Value; label: string; description?: string | null };

type Props<Value> = {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
};

export function SegmentedControl<Value>({ label, options, value, onChange, isDisabled }: Props<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <Text variant={isSelected ? "strong" : "body"} color={isSelected ? colors.primary : colors.muted}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: "row",
    flexWrap: "wrap",
    maxWidth: "100%",
    padding: 1,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.md,
  },
  segment: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm + spacing.xxs,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radii.md - 2,
  },
  selectedSegment: { backgroundColor: colors.tint },
});
