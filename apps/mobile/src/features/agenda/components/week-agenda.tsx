import { getWeekDates } from "@traslia/shared/domain/time/local-time";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useScreenFrame } from "@/theme/screen-frame";
import { spacing } from "@/theme/tokens";
import { WeekDay } from "./week-day";

type Props = { date: string; onSelectDay: (date: string) => void };

/** A column per day on a wide screen, otherwise a row per day. */
export function WeekAgenda({ date, onSelectDay }: Props): ReactNode {
  const { isWide } = useScreenFrame();
  const days = getWeekDates(date).map((weekDate) => (
    <WeekDay key={weekDate} date={weekDate} onSelect={() => onSelectDay(weekDate)} />
  ));
  return isWide ? (
    <View style={[styles.week, styles.columns]}>{days}</View>
  ) : (
    <ScrollView contentContainerStyle={styles.week}>{days}</ScrollView>
  );
}

const styles = StyleSheet.create({
  week: { gap: spacing.sm, paddingBottom: spacing.xxl },
  columns: { flex: 1, flexDirection: "row" },
});
