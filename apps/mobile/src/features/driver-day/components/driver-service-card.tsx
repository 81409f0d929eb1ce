import type { DriverService } from "@traslia/shared/contract/services";
import { formatPlate } from "@traslia/shared/domain/input/normalize-text";
import { MINUTE_MS } from "@traslia/shared/domain/time/clock";
import { getLocalDate } from "@traslia/shared/domain/time/local-time";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import {
  Card,
  Column,
  ContactButtons,
  Icon,
  joinParts,
  RouteSummary,
  Row,
  ServiceStateBadge,
  Text,
} from "@/components/ui";
import { useNowMs, useToday } from "@/hooks/use-now";
import { useServiceLabels } from "@/hooks/use-service-labels";
import { useFormatter } from "@/services/i18n/use-formatter";
import { colors, spacing } from "@/theme/tokens";
import { NextAction } from "./next-action";

const MAX_COUNTDOWN_MINUTES = 120;

type Props = { service: DriverService };

export function DriverServiceCard({ service }: Props): ReactNode {
  const { t } = useTranslation();
  const { timeZone, formatAmount, formatDate, formatTime } = useFormatter();
  const { describeLoad } = useServiceLabels();
  const { start, state, passengers, vehicle, amountToCollect } = service;
  const isToday = useToday() === getLocalDate(start, timeZone);
  const minutes = Math.round((Date.parse(start) - useNowMs()) / MINUTE_MS);

  const facts = [
    { icon: "people-outline", text: passengers.map(({ name, count }) => joinParts(name, `${count} pax`)).join("\n") },
    { icon: "airplane-outline", text: service.flightNumber },
    { icon: "briefcase-outline", text: describeLoad(service) },
    { icon: "car-outline", text: vehicle && joinParts(formatPlate(vehicle.plate), vehicle.model) },
    {
      icon: "cash-outline",
      text:
        amountToCollect !== null &&
        joinParts(
          t("driverDay.collect", { amount: formatAmount(amountToCollect) }),
          t(`services.paymentMethods.${service.paymentMethod}`),
        ),
    },
    { icon: "chatbox-outline", text: service.notes },
  ] as const;

  return (
    <Card isFlush>
      <Row style={styles.header}>
        <Text variant="figure">{formatTime(start)}</Text>
        <Text variant="label" style={styles.flexible}>
          {joinParts(
            !isToday && formatDate(start, "short"),
            minutes > 0 && minutes <= MAX_COUNTDOWN_MINUTES && t("driverDay.countdown", { minutes }),
          )}
        </Text>
        <ServiceStateBadge state={state} />
      </Row>
      <Column style={styles.body}>
        <RouteSummary isEmphasized pickup={service.pickup} dropoff={service.dropoff} />
        <Column gap="xs">
          {facts
            .filter(({ text }) => text)
            .map(({ icon, text }) => (
              <Row key={icon}>
                <Icon name={icon} size={16} />
                <Text style={styles.flexible}>{text}</Text>
              </Row>
            ))}
        </Column>
        <Row>
          <ContactButtons
            phone={passengers.find(({ phone }) => phone)?.phone}
            address={service.pickup}
            buttonStyle={styles.flexible}
          />
        </Row>
        <NextAction service={service} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, backgroundColor: colors.tint },
  body: { padding: spacing.lg },
  flexible: { flex: 1 },
});
