import type { TransferRequest } from "@traslia/shared/contract/transfer-requests";
import { formatPlate } from "@traslia/shared/domain/input/normalize-text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card, Column, Icon, joinParts, RouteSummary, Row, Text } from "@/components/ui";
import { colors } from "@/theme/tokens";
import { RequestStateBadge } from "../components/request-state-badge";
import { useAudience } from "../hooks/use-audience";
import { useRequestLabels } from "../hooks/use-request-labels";
import { ProgressBar } from "./progress-bar";

type Props = { request: TransferRequest };

export function TrackingCard({ request }: Props): ReactNode {
  const { t } = useTranslation();
  const { describeStart } = useRequestLabels();
  const isPartner = useAudience() === "partner";
  const { service } = request;
  const step = service?.stage ?? request.state;
  return (
    <Card
      title={describeStart(request)}
      icon="time-outline"
      accessory={<RequestStateBadge request={{ ...request, amendment: null }} />}
    >
      <RouteSummary isEmphasized pickup={request.pickup} dropoff={request.dropoff} />
      <ProgressBar step={step} />
      {isPartner && (step === "pending" || step === "booked" || step === "accepted") && (
        <Text variant="detail">{t(`requests.nextSteps.${step}`)}</Text>
      )}
      {service?.plate && (
        <Row gap="md">
          <Icon name="car-outline" size={24} color={colors.primary} />
          <Column gap="none" isFlexible>
            <Text variant="strong">{service.driverName}</Text>
            <Text>{joinParts(formatPlate(service.plate), service.vehicleModel)}</Text>
          </Column>
        </Row>
      )}
    </Card>
  );
}
