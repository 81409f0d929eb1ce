import { getWeekDates } from "@traslia/shared/domain/time/local-time";
import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { joinParts, Row, Text, Touchable } from "@/components/ui";
import { useToday } from "@/hooks/use-now";
import { useFormatter } from "@/services/i18n/use-formatter";
import { colors, radii, spacing } from "@/theme/tokens";

type Props = { date: string; onSelect: (date: string) => void };

export const WeekStrip = memo(function WeekStrip({ date: selectedDate, onSelect }: Props): ReactNode {
  const { formatDate } = useFormatter();
  const today = useToday();
  return (
    <Row gap="none">
      {getWeekDates(selectedDate).map((date) => {
        const isSelected = date === selectedDate;
        const color = isSelected ? colors.onPrimary : undefined;
        const weekdayInitial = formatDate(date, "weekdayInitial");
        const dayOfMonth = Number(date.slice(-2));
        return (
          <Touchable
            key={date}
            aria-label={joinParts(`${weekdayInitial} ${dayOfMonth}`, formatDate(date, "long"))}
            aria-current={isSelected && "date"}
            onPress={() => onSelect(date)}
            style={[styles.day, date === today && styles.today, isSelected && styles.selectedDay]}
          >
            <Text variant="label" color={color}>
              {weekdayInitial}
            </Text>
            <Text variant="subheading" color={color}>
              {dayOfMonth}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
});

const styles = StyleSheet.create({
  day: { flex: 1, alignItems: "center", paddingVertical: spacing.xs, borderRadius: radii.md },
  today: { backgroundColor: colors.tint },
  selectedDay: { backgroundColor: colors.primary },
});
