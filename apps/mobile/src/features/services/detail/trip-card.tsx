import type { Service } from "@traslia/shared/contract/services";
import { formatPhone } from "@traslia/shared/domain/input/normalize-phone";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  Card,
  Column,
  ContactButtons,
  joinParts,
  Notice,
  RouteSummary,
  Row,
  ServiceStateBadge,
  Text,
} from "@/components/ui";
import { useServiceLabels } from "@/hooks/use-service-labels";
import { useFormatter } from "@/services/i18n/use-formatter";

type Props = { service: Service };

export function TripCard({ service }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatter();
  const { describeParty, describeLoad } = useServiceLabels();
  return (
    <Card
      title={joinParts(formatTime(service.start), formatDate(service.start, "short"))}
      icon="time-outline"
      accessory={<ServiceStateBadge state={service.state} outcome={service.outcome} />}
    >
      {service.cancelReason !== null && (
        <Notice tone="neutral" message={t("services.cancelledBecause", { reason: service.cancelReason })} />
      )}
      <RouteSummary isEmphasized pickup={service.pickup} dropoff={service.dropoff} />
      <Text variant="detail">
        {joinParts(t(`services.kinds.${service.kind}`), describeParty(service), describeLoad(service))}
      </Text>
      {service.passengers.map(({ name, phone, count }, index) => (
        <Row key={index}>
          <Column gap="none" isFlexible>
            <Text variant="strong">{name}</Text>
            <Text variant="detail">{joinParts(`${count} pax`, formatPhone(phone))}</Text>
          </Column>
          <ContactButtons phone={phone} />
        </Row>
      ))}
      {service.notes !== null && <Notice tone="neutral" icon="chatbox-outline" message={service.notes} />}
    </Card>
  );
}
