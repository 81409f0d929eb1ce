import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useNowMs } from "@/hooks/use-now";
import { colors } from "@/theme/tokens";
import { getOffsetX, HOUR_WIDTH, type TimelineLayout } from "./timeline-layout";

type Props = Pick<TimelineLayout, "startMs" | "hourCount">;

/** A line per hour, and one at the current time. */
export const TimelineGrid = memo(function TimelineGrid({ startMs, hourCount }: Props): ReactNode {
  const nowOffset = getOffsetX(useNowMs(), startMs);
  return (
    <>
      {Array.from({ length: hourCount + 1 }, (_, index) => (
        <View key={index} style={[styles.line, { left: index * HOUR_WIDTH }]} />
      ))}
      {nowOffset >= 0 && nowOffset < hourCount * HOUR_WIDTH && (
        <View style={[styles.line, styles.nowLine, { left: nowOffset }]} />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  line: { position: "absolute", top: 0, bottom: 0, width: 1, backgroundColor: colors.tint },
  nowLine: { width: 2, backgroundColor: colors.primary },
});
