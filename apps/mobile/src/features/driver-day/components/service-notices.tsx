import { listRouteSheetChanges } from "@traslia/shared/domain/route-sheets/route-sheet-rows";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui";
import { useFormatter } from "@/services/i18n/use-formatter";
import type { OwnService } from "@/services/outbox/apply-entries";

type Props = { service: OwnService };

export function ServiceNotices({ service }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { state, confirmedSheet, routeSheet, needsReview, isWithdrawn, vtcDelayedStart } = service;
  const changes =
    state === "assigned" && confirmedSheet && routeSheet ? listRouteSheetChanges(confirmedSheet, routeSheet) : [];
  const changeLines = changes.map(
    ({ name, from, to }) => `${t(`routeSheet.rows.${name}`)}: ${from ?? "—"} → ${to ?? "—"}`,
  );
  return (
    <>
      {needsReview && (
        <Notice tone="warning" message={`${t("driverDay.needsReview")}. ${t("driverDay.needsReviewHint")}`} />
      )}
      {vtcDelayedStart !== null && service.startedAt === null && (
        <Notice tone="neutral" message={t("vtc.delayed", { time: formatTime(vtcDelayedStart) })} />
      )}
      {isWithdrawn && <Notice tone="neutral" message={t("driverDay.withdrawnHint")} />}
      {changes.length > 0 && <Notice tone="warning" message={[t("driverDay.changed"), ...changeLines].join("\n")} />}
    </>
  );
}
