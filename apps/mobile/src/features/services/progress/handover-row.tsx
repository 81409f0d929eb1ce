import type { Handover } from "@traslia/shared/contract/handovers";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { joinParts, ListRow } from "@/components/ui";
import { useFormatter } from "@/services/i18n/use-formatter";
import { useFieldFormatters } from "../detail/use-field-formatters";
import { HandoverKmDialog } from "./handover-km-dialog";

type Props = { handover: Handover };

export function HandoverRow({ handover }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { formatField } = useFieldFormatters();
  const [isCorrecting, setCorrecting] = useState(false);
  const { driverId, vehicleId, startKm, endKm, endedAt, reason } = handover;
  return (
    <>
      <ListRow
        icon="swap-horizontal"
        title={joinParts(t("serviceRecords.handover"), formatTime(endedAt), reason)}
        subtitle={joinParts(
          formatField("driverId", driverId),
          formatField("vehicleId", vehicleId),
          `${formatField("startKm", startKm)} → ${formatField("endKm", endKm) ?? "—"}`,
        )}
        onPress={() => setCorrecting(true)}
      />
      {isCorrecting && <HandoverKmDialog handover={handover} onDismiss={() => setCorrecting(false)} />}
    </>
  );
}
