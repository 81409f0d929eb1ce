import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radii, spacing } from "@/theme/tokens";
import { Column, Row, Text } from "../ui";
import { SERIES_COLORS, type ChartData } from "./chart-data";
import { HorizontalBars } from "./horizontal-bars";
import { VerticalBars } from "./vertical-bars";

type Props = ChartData & {
  /** The accessible name. */
  label: string;
  /** For a ranking of names. Time runs along vertical bars. */
  isHorizontal?: boolean;
};

/** Up to three series. A screen reader gets a list with every value. */
export function BarChart({ label, isHorizontal, ...data }: Props): ReactNode {
  return (
    <Column role="figure" aria-label={label} gap="sm">
      {data.seriesLabels.length > 1 && (
        <Row aria-hidden isWrapping gap="lg">
          {data.seriesLabels.map((seriesLabel, index) => (
            <Row key={seriesLabel} gap="xs">
              <View style={[styles.swatch, { backgroundColor: SERIES_COLORS[index] }]} />
              <Text variant="detail">{seriesLabel}</Text>
            </Row>
          ))}
        </Row>
      )}
      {isHorizontal ? <HorizontalBars {...data} /> : <VerticalBars {...data} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  swatch: { width: spacing.md, height: spacing.md, borderRadius: radii.pill },
});
