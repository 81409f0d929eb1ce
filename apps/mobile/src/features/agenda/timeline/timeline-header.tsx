import type { ResourceType } from "@traslia/shared/domain/assignment/rank-candidates";
import { HOUR_MS } from "@traslia/shared/domain/time/clock";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";
import { Button, Row, Text } from "@/components/ui";
import { useFormatter } from "@/services/i18n/use-formatter";
import { colors, spacing } from "@/theme/tokens";
import { HOUR_WIDTH, LABEL_WIDTH, type TimelineLayout } from "./timeline-layout";

const SCROLL_DISTANCE = 3 * HOUR_WIDTH;

type Props = Pick<TimelineLayout, "startMs" | "hourCount"> & {
  resourceType: ResourceType;
  scrollX: SharedValue<number>;
  onScrollBy: (distance: number) => void;
};

export const TimelineHeader = memo(function TimelineHeader({
  startMs,
  hourCount,
  resourceType,
  scrollX,
  onScrollBy,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const hoursStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -scrollX.get() - HOUR_WIDTH / 2 }] }));

  return (
    <Row gap="none" style={styles.header}>
      <Row style={styles.corner}>
        <Text variant="captionStrong">{t(`fields.${resourceType}`)}</Text>
        <Button
          isIconOnly
          variant="plain"
          icon="chevron-back"
          label={t("agenda.earlierHours")}
          onPress={() => onScrollBy(-SCROLL_DISTANCE)}
        />
      </Row>
      <View style={styles.viewport}>
        <Animated.View style={[styles.hours, hoursStyle]}>
          {Array.from({ length: hourCount + 1 }, (_, index) => (
            <Text key={index} variant="captionStrong" style={styles.hour}>
              {index > 0 && formatTime(new Date(startMs + index * HOUR_MS).toISOString())}
            </Text>
          ))}
        </Animated.View>
      </View>
      <Button
        isIconOnly
        variant="plain"
        icon="chevron-forward"
        label={t("agenda.laterHours")}
        onPress={() => onScrollBy(SCROLL_DISTANCE)}
      />
    </Row>
  );
});

const styles = StyleSheet.create({
  header: { backgroundColor: colors.tint },
  corner: { justifyContent: "space-between", width: LABEL_WIDTH, paddingLeft: spacing.lg },
  viewport: { flex: 1, overflow: "hidden" },
  hours: { flexDirection: "row" },
  hour: { flexShrink: 0, width: HOUR_WIDTH, textAlign: "center" },
});
