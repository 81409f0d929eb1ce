import type { DocumentSummary } from "@traslia/shared/contract/alert-kinds";
import type { MaintenanceEntry } from "@traslia/shared/contract/maintenance";
import { formatOwnerName } from "@traslia/shared/domain/fleet/document-names";
import type { Formatter } from "@traslia/shared/domain/formatter";
import { DAY_MS } from "@traslia/shared/domain/time/clock";
import { t } from "i18next";
import { joinParts } from "@/components/ui/join-parts";

const MAX_COUNTDOWN_DAYS = 90;

/** `Seguro · 1234 BCD` */
export function describeDocument(document: Pick<DocumentSummary, "type" | "ownerType" | "ownerName">): string {
  return joinParts(t(`documents.types.${document.type}`), formatOwnerName(document));
}

/** `Caduca en 12 días, el 19/08/2027` */
export function describeExpiry(expiry: string, today: string, { formatDate }: Formatter): string {
  const date = formatDate(expiry);
  const count = (Date.parse(expiry) - Date.parse(today)) / DAY_MS;
  if (count < 0) return t("documents.expiredOn", { date });
  if (count === 0) return t("documents.expiresToday");
  return count > MAX_COUNTDOWN_DAYS ? t("documents.validUntil", { date }) : t("documents.expiresIn", { count, date });
}

/** `Próximo: 19/08/2027 o 150.000 km`; empty if neither is set. */
export function describeNextDue(
  { nextDueDate, nextDueKm }: Pick<MaintenanceEntry, "nextDueDate" | "nextDueKm">,
  { formatDate, formatKm }: Formatter,
): string {
  const limits = [nextDueDate && formatDate(nextDueDate), nextDueKm !== null && formatKm(nextDueKm)].filter(Boolean);
  return limits.length > 0 ? t("maintenance.nextDue", { limits: limits.join(` ${t("maintenance.or")} `) }) : "";
}
