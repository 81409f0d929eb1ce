import type { ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { StyleSheet } from "react-native";
import { useWeekdays } from "@/hooks/use-weekdays";
import { colors, radii, sizes } from "@/theme/tokens";
import { Row, Text, Touchable } from "../ui";
import { FieldFrame, type FieldProps } from "./field-frame";

/** Holds an array of weekday numbers, from 1 for Monday. */
export function WeekdaysField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values>): ReactNode {
  const weekdays = useWeekdays();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  const selectedWeekdays: number[] = value ?? [];
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <Row isWrapping gap="none">
        {weekdays.map(({ weekday, name: weekdayName, initial }) => {
          const isSelected = selectedWeekdays.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-checked={isSelected}
              aria-label={weekdayName}
              onPress={() =>
                onChange(
                  isSelected ? selectedWeekdays.filter((other) => other !== weekday) : [...selectedWeekdays, weekday],
                )
              }
              style={[styles.day, isSelected && styles.selectedDay]}
            >
              <Text variant="strong" color={isSelected ? colors.onPrimary : colors.primary}>
                {initial}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  day: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    minWidth: sizes.touchTarget,
    minHeight: sizes.control,
    backgroundColor: colors.tint,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radii.md,
  },
  selectedDay: { backgroundColor: colors.primary },
});
