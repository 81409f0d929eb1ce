import type { TransferRequest } from "@traslia/shared/contract/transfer-requests";
import { getGrossAmount } from "@traslia/shared/domain/money/vat";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card, DetailRow, joinParts, ListRow } from "@/components/ui";
import { useOpenScreen } from "@/navigation/use-open-screen";
import { useFormatter } from "@/services/i18n/use-formatter";
import { useRequestLabels } from "../hooks/use-request-labels";

const FIELDS = [
  "passengerName",
  "passengerPhone",
  "passengerCount",
  "flightNumber",
  "luggageCount",
  "childSeatCount",
  "notes",
  "externalReference",
] as const;

type Props = { request: TransferRequest };

export function BookingCard({ request }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDateTime } = useFormatter();
  const { formatField } = useRequestLabels();
  const replaceScreen = useOpenScreen("replace");
  const { service, returnRequestId } = request;
  const pairedRequestId = returnRequestId ?? request.outboundRequestId;
  const isCancelled = service?.stage === "cancelled";
  const netAmount = (isCancelled ? service.cancellationFee : service?.price) ?? null;

  return (
    <Card isFlush title={t("services.booking")} icon="document-text-outline">
      {FIELDS.map((field) => (
        <DetailRow key={field} label={t(`requests.fields.${field}`)} value={formatField(request, field)} />
      ))}
      {service && (
        <>
          <DetailRow
            label={t(isCancelled ? "requests.cancellationFee" : "fields.price")}
            value={
              netAmount !== null &&
              t("requests.amount", {
                gross: formatAmount(getGrossAmount(netAmount, service.vatRate)),
                net: formatAmount(netAmount),
              })
            }
          />
          <DetailRow
            label={t("services.fields.paymentMethod")}
            value={!isCancelled && t(`services.paymentMethods.${service.paymentMethod}`)}
          />
          <DetailRow label={t("services.service")} value={service.contractNumber} />
        </>
      )}
      <DetailRow
        label={t("requests.requestedBy")}
        value={joinParts(request.requestedByName, formatDateTime(request.requestedAt))}
      />
      {pairedRequestId !== null && (
        <ListRow
          icon="repeat"
          title={t(returnRequestId ? "requests.openReturn" : "requests.openOutbound")}
          onPress={() => replaceScreen("Request", { id: pairedRequestId })}
        />
      )}
    </Card>
  );
}
