import type { AuditLogEntry } from "@traslia/shared/contract/audit-log";
import type { Tariff } from "@traslia/shared/contract/tariffs";
import type { ParseKeys } from "i18next";
import { useTranslation } from "react-i18next";
import { TIME_ZONE_LABEL_KEYS } from "@/components/form/time-zone-field";
import { useAgencies } from "@/features/customers";
import { useDrivers } from "@/features/fleet";
import { useFormatter } from "@/services/i18n/use-formatter";
import { AUDIT_FIELDS, type ValueFormat } from "../audit-fields";

/** Returns a function that gives one translated line per changed field. */
export function useChangeDescription(): (entry: AuditLogEntry) => string[] {
  const { t } = useTranslation();
  const { formatAmount, formatDate, formatNumber } = useFormatter();
  const { data: drivers = [] } = useDrivers();
  const { data: agencies = [] } = useAgencies();
  const translateKey = t as (key: ParseKeys) => string;

  function formatValue(value: unknown, format?: ValueFormat): string {
    if (value === null || value === undefined) return "—";
    if (typeof value === "boolean") return t(value ? "auditLog.yes" : "auditLog.no");
    if (typeof format === "object")
      return "unit" in format
        ? `${formatNumber(Number(value))} ${translateKey(format.unit)}`
        : translateKey(`${format.options}.${value}` as ParseKeys);
    if (format === "amount") return formatAmount(Number(value));
    if (format === "priceBands")
      return (value as Tariff["priceBands"])
        .map(({ maxPassengerCount, price }) => t("tariffs.band", { maxPassengerCount, amount: formatAmount(price) }))
        .join(", ");
    if (format === "date") return formatDate(String(value));
    if (format === "party") return [...drivers, ...agencies].find(({ id }) => id === value)?.name ?? "—";
    const timeZoneKey = format === "timeZone" && TIME_ZONE_LABEL_KEYS[value as keyof typeof TIME_ZONE_LABEL_KEYS];
    return timeZoneKey ? t(timeZoneKey) : String(value);
  }

  return ({ action, changes }) => {
    const lines = Object.entries(changes).map(([field, { from, to }]) => {
      const [labelKey, format] = AUDIT_FIELDS[field] ?? ["auditLog.fields.other", "hidden"];
      const values = action === "create" ? [to] : action === "delete" ? [from] : [from, to];
      const text =
        format === "hidden"
          ? t(to ? "auditLog.valueSet" : "auditLog.valueRemoved")
          : values.map((value) => formatValue(value, format)).join(" → ");
      return `${translateKey(labelKey)}: ${text}`;
    });
    return [...new Set(lines)];
  };
}
