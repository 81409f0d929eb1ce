import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useFormatter } from "@/services/i18n/use-formatter";
import { colors, spacing } from "@/theme/tokens";
import { Text } from "../ui";
import { describePoint, getAxisTicks, getMaxValue, SERIES_COLORS, type ChartData } from "./chart-data";

const PLOT_HEIGHT = 180;
const MIN_LABEL_WIDTH = 40;

/** The line above the plot gives the exact values of the column under the pointer or finger, else of the last one. */
export function VerticalBars(data: ChartData): ReactNode {
  const { points } = data;
  const { formatNumber } = useFormatter();
  const [plotWidth, setPlotWidth] = useState(0);
  const [activeId, setActiveId] = useState<string>();
  const activePoint = points.find((point) => point.id === activeId) ?? points.at(-1);
  const ticks = getAxisTicks(getMaxValue(points));
  const labelInterval = plotWidth > 0 ? Math.ceil((MIN_LABEL_WIDTH * points.length) / plotWidth) : 1;

  return (
    <>
      <Text aria-hidden variant="label">
        {activePoint && describePoint(activePoint, data)}
      </Text>
      <View style={styles.chart}>
        <View aria-hidden style={styles.scale}>
          {ticks.map((tick) => (
            <View key={tick} style={styles.tick}>
              <Text variant="caption" color={colors.muted}>
                {formatNumber(tick)}
              </Text>
            </View>
          ))}
        </View>
        <View style={styles.plot} onLayout={({ nativeEvent }) => setPlotWidth(nativeEvent.layout.width)}>
          <View style={styles.grid}>
            {ticks.map((tick) => (
              <View key={tick} style={styles.gridLine} />
            ))}
          </View>
          <View role="list" style={styles.columns}>
            {points.map((point, pointIndex) => (
              <View
                key={point.id}
                accessible
                role="listitem"
                aria-label={describePoint(point, data)}
                onPointerEnter={() => setActiveId(point.id)}
                onTouchStart={() => setActiveId(point.id)}
                style={styles.column}
              >
                <View style={[styles.bars, point.id === activeId && styles.activeBars]}>
                  {point.values.map((value, index) => (
                    <View
                      key={index}
                      style={[
                        styles.bar,
                        { height: (PLOT_HEIGHT * value) / ticks[0]!, backgroundColor: SERIES_COLORS[index] },
                      ]}
                    />
                  ))}
                </View>
                {(points.length - 1 - pointIndex) % labelInterval === 0 && (
                  <Text variant="caption" color={colors.muted} style={styles.label}>
                    {point.shortLabel ?? point.label}
                  </Text>
                )}
              </View>
            ))}
          </View>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: "row", gap: spacing.sm, marginTop: spacing.sm },
  // Half a tick taller at each end, so that every number is centred on its grid line.
  scale: { justifyContent: "space-between", height: PLOT_HEIGHT + 2 * spacing.lg, marginVertical: -spacing.lg },
  tick: { alignItems: "flex-end", justifyContent: "center", height: 2 * spacing.lg },
  plot: { flex: 1 },
  grid: { position: "absolute", justifyContent: "space-between", width: "100%", height: PLOT_HEIGHT },
  gridLine: { height: 1, backgroundColor: colors.border },
  columns: { flexDirection: "row" },
  column: { flex: 1, alignItems: "center" },
  bars: {
    flexDirection: "row",
    alignItems: "flex-end",
    justifyContent: "center",
    gap: 1,
    width: "100%",
    height: PLOT_HEIGHT,
    paddingHorizontal: "15%",
  },
  activeBars: { backgroundColor: colors.tint },
  bar: { flex: 1, maxWidth: 2 * spacing.xxl, borderTopLeftRadius: spacing.xs, borderTopRightRadius: spacing.xs },
  // Extends under the unlabelled columns beside it.
  label: {
    minWidth: MIN_LABEL_WIDTH,
    marginHorizontal: -MIN_LABEL_WIDTH / 2,
    marginTop: spacing.xs,
    textAlign: "center",
  },
});
