import { MINUTE_MS } from "@traslia/shared/domain/time/clock";
import { getLocalDate } from "@traslia/shared/domain/time/local-time";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card, Column, joinParts, RouteSummary, Row, Text } from "@/components/ui";
import { useNowMs, useToday } from "@/hooks/use-now";
import { useFormatter } from "@/services/i18n/use-formatter";
import type { OwnService } from "@/services/outbox/apply-entries";
import { colors, spacing } from "@/theme/tokens";
import { NextAction } from "../actions/next-action";
import { isOpenService } from "../service-predicates";
import { OwnServiceBadge } from "./own-service-badge";
import { ProgressStrip } from "./progress-strip";
import { ServiceFacts } from "./service-facts";
import { ServiceNotices } from "./service-notices";
import { ServiceShortcuts } from "./service-shortcuts";

const MAX_COUNTDOWN_MINUTES = 120;

type Props = { service: OwnService };

export function DriverServiceCard({ service }: Props): ReactNode {
  const { t } = useTranslation();
  const { timeZone, formatDate, formatTime } = useFormatter();
  const { start } = service;
  const isToday = useToday() === getLocalDate(start, timeZone);
  const minutes = Math.round((Date.parse(start) - useNowMs()) / MINUTE_MS);
  const hasCountdown = isOpenService(service) && minutes > 0 && minutes <= MAX_COUNTDOWN_MINUTES;

  return (
    <Card isFlush>
      <Row style={styles.header}>
        <Text variant="figure">{formatTime(start)}</Text>
        <Text variant="label" style={styles.date}>
          {joinParts(!isToday && formatDate(start, "short"), hasCountdown && t("driverDay.countdown", { minutes }))}
        </Text>
        <OwnServiceBadge service={service} />
      </Row>
      <Column style={styles.body}>
        <ServiceNotices service={service} />
        {service.startedAt !== null && <ProgressStrip service={service} />}
        <RouteSummary isEmphasized pickup={service.pickup} dropoff={service.dropoff} />
        <ServiceFacts service={service} />
        {!service.isWithdrawn && <ServiceShortcuts service={service} />}
        <NextAction service={service} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, backgroundColor: colors.tint },
  body: { padding: spacing.lg },
  date: { flex: 1 },
});
