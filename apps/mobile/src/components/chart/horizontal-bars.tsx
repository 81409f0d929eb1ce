import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radii, spacing } from "@/theme/tokens";
import { Column, joinParts, Row, Text } from "../ui";
import { describePoint, getMaxValue, SERIES_COLORS, type ChartData } from "./chart-data";

export function HorizontalBars(data: ChartData): ReactNode {
  const maxValue = getMaxValue(data.points);
  return (
    <Column role="list">
      {data.points.map((point) => (
        <Column key={point.id} accessible role="listitem" aria-label={describePoint(point, data)} gap="xs">
          <Row>
            <Text numberOfLines={1} style={styles.label}>
              {point.label}
            </Text>
            <Text variant="strong">{joinParts(...point.values.map(data.formatValue))}</Text>
          </Row>
          {point.values.map((value, index) => (
            <View key={index} style={styles.track}>
              <View
                style={[styles.bar, { width: `${(100 * value) / maxValue}%`, backgroundColor: SERIES_COLORS[index] }]}
              />
            </View>
          ))}
        </Column>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  track: { backgroundColor: colors.tint, borderRadius: radii.pill },
  bar: { height: spacing.sm, borderRadius: radii.pill },
});
