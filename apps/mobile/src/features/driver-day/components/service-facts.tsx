import { formatPlate } from "@traslia/shared/domain/input/normalize-text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Column, Icon, joinParts, Row, Text } from "@/components/ui";
import { useServiceLabels } from "@/hooks/use-service-labels";
import { useFormatter } from "@/services/i18n/use-formatter";
import type { OwnService } from "@/services/outbox/apply-entries";

type Props = { service: OwnService };

export function ServiceFacts({ service }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatKm, formatNumber } = useFormatter();
  const { describeLoad } = useServiceLabels();
  const { passengers, vehicle, amountToCollect, collectedAmount, paymentMethod, startKm, endKm } = service;
  const amount = collectedAmount ?? amountToCollect;
  const amountKey = collectedAmount === null ? "driverDay.collect" : "serviceRecords.collected";

  const facts = [
    { icon: "people-outline", text: passengers.map(({ name, count }) => joinParts(name, `${count} pax`)).join("\n") },
    { icon: "airplane-outline", text: service.flightNumber },
    { icon: "briefcase-outline", text: describeLoad(service) },
    { icon: "car-outline", text: vehicle && joinParts(formatPlate(vehicle.plate), vehicle.model) },
    {
      icon: "speedometer-outline",
      text: startKm !== null && endKm !== null && `${formatNumber(startKm)} → ${formatKm(endKm)}`,
    },
    {
      icon: "cash-outline",
      text:
        amount !== null &&
        joinParts(t(amountKey, { amount: formatAmount(amount) }), t(`services.paymentMethods.${paymentMethod}`)),
    },
    { icon: "chatbox-outline", text: service.notes },
  ] as const;

  return (
    <Column gap="xs">
      {facts
        .filter(({ text }) => text)
        .map(({ icon, text }) => (
          <Row key={icon}>
            <Icon name={icon} size={16} />
            <Text style={styles.text}>{text}</Text>
          </Row>
        ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
