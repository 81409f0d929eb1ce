import type { ServiceWithRecords } from "@traslia/shared/contract/services";
import { getAmountToCollect } from "@traslia/shared/domain/money/amount-to-collect";
import { getDrivenKm, getWaitingMinutes } from "@traslia/shared/domain/services/service-result";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, Card, DetailRow, Notice } from "@/components/ui";
import { useNowMs } from "@/hooks/use-now";
import { useFormatter } from "@/services/i18n/use-formatter";
import { FieldRows } from "../detail/field-rows";
import { CorrectionDialog } from "./correction-dialog";
import { HandoverRow } from "./handover-row";

type Props = { service: ServiceWithRecords };

/** The times, km and payment that the drivers recorded. */
export function ProgressCard({ service }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatKm, formatNumber } = useFormatter();
  const [isCorrecting, setCorrecting] = useState(false);
  const waitingMinutes = getWaitingMinutes(service, useNowMs());
  const { state, startKm, outcome, collectedAmount, handovers } = service;
  const isCorrectable = state === "started" || state === "closed";
  if (!isCorrectable && startKm === null && handovers.length === 0) return null;

  const drivenKm = getDrivenKm(service);
  const fare = getAmountToCollect(service);
  return (
    <>
      <Card
        isFlush
        title={t("serviceRecords.progress")}
        icon="speedometer-outline"
        accessory={
          isCorrectable && (
            <Button variant="plain" label={t("serviceRecords.correct")} onPress={() => setCorrecting(true)} />
          )
        }
      >
        {handovers.map((handover) => (
          <HandoverRow key={handover.id} handover={handover} />
        ))}
        <FieldRows service={service} fields={["outcome", "startedAt", "arrivedAt", "boardedAt"]} />
        <DetailRow
          label={t("serviceRecords.waiting")}
          value={waitingMinutes !== null && `${formatNumber(waitingMinutes)} min`}
        />
        <FieldRows service={service} fields={["closedAt", "startKm", "endKm"]} />
        <DetailRow label={t("serviceRecords.distance")} value={drivenKm !== null && formatKm(drivenKm)} />
        <FieldRows service={service} fields={["collectedAmount"]} />
      </Card>
      {outcome === "completed" && fare !== null && fare !== collectedAmount && (
        <Notice tone="warning" message={t("serviceRecords.collectionMismatch", { amount: formatAmount(fare) })} />
      )}
      {isCorrecting && <CorrectionDialog service={service} onDismiss={() => setCorrecting(false)} />}
    </>
  );
}
