import { getWeekDates } from "@traslia/shared/domain/time/local-time";
import type { ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { StyleSheet } from "react-native";
import { useToday } from "@/hooks/use-now";
import { useFormatter } from "@/services/i18n/use-formatter";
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
  const { formatDate } = useFormatter();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  const weekdays: number[] = value ?? [];
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <Row isWrapping gap="none">
        {getWeekDates(useToday()).map((date, index) => {
          const isSelected = weekdays.includes(index + 1);
          return (
            <Touchable
              key={date}
              role="checkbox"
              aria-checked={isSelected}
              aria-label={formatDate(date, "long").split(" ")[0]}
              onPress={() =>
                onChange(isSelected ? weekdays.filter((weekday) => weekday !== index + 1) : [...weekdays, index + 1])
              }
              style={[styles.day, isSelected && styles.selectedDay]}
            >
              <Text variant="strong" color={isSelected ? colors.onPrimary : colors.primary}>
                {formatDate(date, "weekdayInitial")}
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
