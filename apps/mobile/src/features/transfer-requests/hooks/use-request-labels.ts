import type { RequestFields, TransferRequest } from "@traslia/shared/contract/transfer-requests";
import { capitalizeText } from "@traslia/shared/domain/formatter";
import { formatPhone } from "@traslia/shared/domain/input/normalize-phone";
import { formatPlate } from "@traslia/shared/domain/input/normalize-text";
import { addDays, getLocalDate } from "@traslia/shared/domain/time/local-time";
import { useTranslation } from "react-i18next";
import { joinParts } from "@/components/ui";
import { useToday } from "@/hooks/use-now";
import { useFormatter } from "@/services/i18n/use-formatter";

type RequestLabels = Record<
  "describeStart" | "describeParty" | "describeAssignment",
  (request: TransferRequest) => string
> & {
  /** Empty for a field without a value. */
  formatField: (fields: Partial<RequestFields>, field: keyof RequestFields) => string;
};

export function useRequestLabels(): RequestLabels {
  const { t } = useTranslation();
  const { timeZone, formatDate, formatDateTime, formatTime } = useFormatter();
  const today = useToday();

  function describeDate(date: string): string {
    if (date === today) return t("common.today");
    if (date === addDays(today, 1)) return t("common.tomorrow");
    return capitalizeText(formatDate(date, date.startsWith(today.slice(0, 4)) ? "short" : "numeric"));
  }

  return {
    describeStart: ({ start }) => joinParts(describeDate(getLocalDate(start, timeZone)), formatTime(start)),
    describeParty: (request) => joinParts(request.passengerName, `${request.passengerCount} pax`, request.flightNumber),
    describeAssignment: ({ service }) => joinParts(service?.driverName, service?.plate && formatPlate(service.plate)),
    formatField(fields, field) {
      const text = String(fields[field] ?? "");
      if (field === "start") return formatDateTime(text);
      return field === "passengerPhone" ? (formatPhone(text) ?? "") : text;
    },
  };
}
