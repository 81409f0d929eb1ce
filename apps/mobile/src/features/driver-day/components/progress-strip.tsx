import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Column, Row, Text } from "@/components/ui";
import { useFormatter } from "@/services/i18n/use-formatter";
import type { OwnService } from "@/services/outbox/apply-entries";
import { colors, radii, spacing } from "@/theme/tokens";

const STEP_FIELDS = ["startedAt", "arrivedAt", "boardedAt", "closedAt"] as const;

type Props = { service: OwnService };

export function ProgressStrip({ service }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const reachedIndex = STEP_FIELDS.findLastIndex((field) => service[field] !== null);
  return (
    <Row gap="xs" style={styles.strip}>
      {STEP_FIELDS.map((field, index) => (
        <Column key={field} gap="none" isFlexible>
          <View style={[styles.bar, index <= reachedIndex && styles.reachedBar]} />
          <Text variant="caption" color={colors.muted}>
            {t(`driverDay.steps.${field}`)}
          </Text>
          <Text variant="captionStrong">{service[field] ? formatTime(service[field]) : "—"}</Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { alignItems: "flex-start" },
  bar: { height: spacing.xs, marginBottom: spacing.xs, borderRadius: radii.pill, backgroundColor: colors.border },
  reachedBar: { backgroundColor: colors.primary },
});
