import type { Service } from "@traslia/shared/contract/services";
import type { AssignmentContext } from "@traslia/shared/domain/assignment/check-assignment";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card, joinParts, Notice, RouteSummary, Row, StatusBadge, Text, Touchable } from "@/components/ui";
import { CandidateChips, describeAssignment, DragItemView } from "@/features/assignment";
import { useServiceLabels } from "@/hooks/use-service-labels";
import { useOpenScreen } from "@/navigation/use-open-screen";
import { useFormatter } from "@/services/i18n/use-formatter";
import { useScreenFrame } from "@/theme/screen-frame";
import { colors, spacing } from "@/theme/tokens";

type Props = { service: Service; context: AssignmentContext };

export function UnassignedServiceCard({ service, context }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { describeParty, describeLoad } = useServiceLabels();
  const { isWide } = useScreenFrame();
  const openScreen = useOpenScreen();

  return (
    <DragItemView isTarget item={{ service }}>
      <Card style={styles.card}>
        <DragItemView isSource={isWide} item={{ service }}>
          <Touchable onPress={() => openScreen("Service", { id: service.id })} style={styles.summary}>
            <Row>
              <Text variant="heading">{formatTime(service.start)}</Text>
              <Text variant="detail" style={styles.party}>
                {describeParty(service)}
              </Text>
              <StatusBadge tone="neutral" label={t(`services.kinds.${service.kind}`)} />
            </Row>
            <RouteSummary pickup={service.pickup} dropoff={service.dropoff} />
            <Text variant="detail">
              {joinParts(service.passengers[0]?.name, describeLoad(service), describeAssignment(service, context))}
            </Text>
          </Touchable>
        </DragItemView>
        {service.declineReason !== null && (
          <Notice tone="warning" message={t("services.declinedBecause", { reason: service.declineReason })} />
        )}
        <CandidateChips service={service} context={context} />
      </Card>
    </DragItemView>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 2, borderColor: colors.primary },
  summary: { gap: spacing.sm },
  party: { flex: 1 },
});
