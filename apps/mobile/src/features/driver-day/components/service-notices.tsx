import { listRouteSheetChanges } from "@traslia/shared/domain/route-sheets/route-sheet-rows";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui";
import type { OwnService } from "@/services/outbox/apply-entries";

type Props = { service: OwnService };

export function ServiceNotices({ service }: Props): ReactNode {
  const { t } = useTranslation();
  const { state, confirmedSheet, routeSheet, needsReview, isWithdrawn } = service;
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
      {isWithdrawn && <Notice tone="neutral" message={t("driverDay.withdrawnHint")} />}
      {changes.length > 0 && <Notice tone="warning" message={[t("driverDay.changed"), ...changeLines].join("\n")} />}
    </>
  );
}
