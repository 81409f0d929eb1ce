import type { TransferRequest } from "@traslia/shared/contract/transfer-requests";
import type { ReactNode } from "react";
import { Card, Column, joinParts, RouteSummary, Row, Text, Touchable } from "@/components/ui";
import { useAudience } from "../hooks/use-audience";
import { useRequestLabels } from "../hooks/use-request-labels";
import { RequestStateBadge } from "./request-state-badge";

type Props = { request: TransferRequest; onPress: () => void };

export function RequestCard({ request, onPress }: Props): ReactNode {
  const { describeStart, describeParty, describeAssignment } = useRequestLabels();
  const isOffice = useAudience() === "office";
  const details = joinParts(isOffice && request.agencyName, request.externalReference, describeAssignment(request));
  return (
    <Touchable onPress={onPress}>
      <Card>
        <Row>
          <Column isFlexible>
            <Text variant="subheading">{describeStart(request)}</Text>
          </Column>
          <RequestStateBadge request={request} />
        </Row>
        <RouteSummary pickup={request.pickup} dropoff={request.dropoff} />
        <Column gap="none">
          <Text variant="strong">{describeParty(request)}</Text>
          {details !== "" && <Text variant="detail">{details}</Text>}
        </Column>
      </Card>
    </Touchable>
  );
}
