import type { ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { StyleSheet } from "react-native";
import { colors, sizes, spacing } from "@/theme/tokens";
import { Column, Icon, joinParts, Text, Touchable } from "../ui";
import { FieldFrame, type FieldProps } from "./field-frame";

export function CheckboxField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  isDisabled,
}: FieldProps<Values>): ReactNode {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <FieldFrame error={fieldState.error?.message}>
      <Touchable
        role="checkbox"
        aria-label={joinParts(label, hint)}
        aria-checked={Boolean(value)}
        disabled={isDisabled}
        onPress={() => onChange(!value)}
        style={styles.row}
      >
        <Icon name={value ? "checkbox" : "square-outline"} size={24} color={colors.primary} />
        <Column gap="none" isFlexible>
          <Text variant="strong">{label}</Text>
          {hint !== undefined && <Text variant="detail">{hint}</Text>}
        </Column>
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, minHeight: sizes.touchTarget },
});
