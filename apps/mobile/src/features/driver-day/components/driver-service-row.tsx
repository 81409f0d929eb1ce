import { getDrivenKm } from "@traslia/shared/domain/services/service-result";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card, Column, joinParts, ListRow, Text } from "@/components/ui";
import { useServiceLabels } from "@/hooks/use-service-labels";
import { useOpenScreen } from "@/navigation/use-open-screen";
import { useFormatter } from "@/services/i18n/use-formatter";
import type { OwnService } from "@/services/outbox/apply-entries";
import { spacing } from "@/theme/tokens";
import { ActionButton } from "../actions/action-button";
import { isOpenService, needsConfirmation } from "../service-predicates";
import { OwnServiceBadge } from "./own-service-badge";
import { ServiceNotices } from "./service-notices";

type Props = { service: OwnService };

export const DriverServiceRow = memo(function DriverServiceRow({ service }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatKm } = useFormatter();
  const { describeTrip, describeParty } = useServiceLabels();
  const openScreen = useOpenScreen();
  const { id, pickup, passengers, expenses, notes } = service;
  const drivenKm = getDrivenKm(service);

  const subtitle =
    drivenKm !== null
      ? joinParts(
          service.outcome === "no_show" && t("services.outcomes.no_show"),
          formatKm(drivenKm),
          ...expenses.map(
            ({ category, amount }) => `${t(`services.expenseCategories.${category}`)} ${formatAmount(amount)}`,
          ),
        )
      : joinParts(pickup, passengers[0]?.name, describeParty(service));
  const isConfirmable = needsConfirmation(service);
  const hasNotes = notes !== null && isOpenService(service);

  return (
    <Card isFlush>
      <ListRow
        title={describeTrip(service)}
        subtitle={subtitle}
        accessory={<OwnServiceBadge service={service} />}
        onPress={() => openScreen("DriverService", { id })}
      />
      {(isConfirmable || hasNotes || service.needsReview) && (
        <Column gap="sm" style={styles.footer}>
          {hasNotes && (
            <Text variant="detail" numberOfLines={2}>
              {notes}
            </Text>
          )}
          <ServiceNotices service={service} />
          {isConfirmable && <ActionButton service={service} type="confirm" />}
        </Column>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  footer: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
