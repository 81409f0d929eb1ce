import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button, Card, Row, StatusBadge, Text, Touchable } from "@/components/ui";
import { useServiceLabels } from "@/hooks/use-service-labels";
import { spacing } from "@/theme/tokens";
import type { MapDriver } from "../hooks/use-driver-locations";
import type { PositionStatus } from "../hooks/use-position-status";

type Props = { driver: MapDriver; status: PositionStatus; onOpen: () => void; onLocate: () => void };

export function DriverLocationCard({
  driver: { name, service, position },
  status,
  onOpen,
  onLocate,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { describeRoute } = useServiceLabels();
  return (
    <Card isFlush>
      <Row gap="none">
        <Touchable onPress={onOpen} style={styles.summary}>
          <Text variant="strong" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="detail" numberOfLines={2}>
            {service ? describeRoute(service) : t("live.map.free")}
          </Text>
          <StatusBadge {...status} />
        </Touchable>
        {position && (
          <Button
            isIconOnly
            icon="locate-outline"
            label={t("live.map.locateDriver", { name })}
            onPress={onLocate}
            style={styles.locateButton}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: {
    flex: 1,
    alignItems: "flex-start",
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  locateButton: { marginRight: spacing.md },
});
