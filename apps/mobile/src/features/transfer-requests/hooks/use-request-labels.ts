import type { RequestFields, TransferRequest } from "@traslia/shared/contract/transfer-requests";
import { formatPhone } from "@traslia/shared/domain/input/normalize-phone";
import { formatPlate } from "@traslia/shared/domain/input/normalize-text";
import { joinParts } from "@/components/ui";
import { useDateLabel } from "@/hooks/use-date-label";
import { useFormatter } from "@/services/i18n/use-formatter";

type RequestLabels = Record<
  "describeStart" | "describeParty" | "describeAssignment",
  (request: TransferRequest) => string
> & {
  /** Empty for a field without a value. */
  formatField: (fields: Partial<RequestFields>, field: keyof RequestFields) => string;
};

export function useRequestLabels(): RequestLabels {
  const { formatDateTime, formatTime } = useFormatter();
  const getDateLabel = useDateLabel();

  return {
    describeStart: ({ start }) => joinParts(getDateLabel(start), formatTime(start)),
    describeParty: (request) => joinParts(request.passengerName, `${request.passengerCount} pax`, request.flightNumber),
    describeAssignment: ({ service }) => joinParts(service?.driverName, service?.plate && formatPlate(service.plate)),
    formatField(fields, field) {
      const text = String(fields[field] ?? "");
      if (field === "start") return formatDateTime(text);
      return field === "passengerPhone" ? (formatPhone(text) ?? "") : text;
    },
  };
}
