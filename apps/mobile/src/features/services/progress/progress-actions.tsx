import { routeSheetEndpoints } from "@traslia/shared/contract/route-sheets";
import type { Service } from "@traslia/shared/contract/services";
import { OPEN_STATES } from "@traslia/shared/domain/services/service-states";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { OpenFileButton } from "@/components/files";
import { Button } from "@/components/ui";
import { useCompany } from "@/features/settings";
import { usePermission } from "@/hooks/use-permission";
import { HandoverDialog } from "./handover-dialog";
import { OfficeCloseDialog } from "./office-close-dialog";

type Props = { service: Service };

export function ProgressActions({ service }: Props): ReactNode {
  const { t } = useTranslation();
  const { data: company } = useCompany();
  const [dialogName, setDialogName] = useState<"handover" | "close">();
  const dialogProps = { service, onDismiss: () => setDialogName(undefined) };
  const canClose = usePermission("services:closeForDriver") && company?.allowOfficeClose;

  return (
    <>
      {service.routeSheetHash !== null && (
        <OpenFileButton
          icon="print-outline"
          label={t("routeSheet.print")}
          endpoint={routeSheetEndpoints.getPdf}
          request={{ params: { id: service.id } }}
        />
      )}
      {service.state === "started" && (
        <Button icon="swap-horizontal" label={t("serviceRecords.handOver")} onPress={() => setDialogName("handover")} />
      )}
      {canClose && OPEN_STATES.includes(service.state) && (
        <Button icon="flag-outline" label={t("serviceRecords.closeForDriver")} onPress={() => setDialogName("close")} />
      )}
      {dialogName === "handover" && <HandoverDialog {...dialogProps} />}
      {dialogName === "close" && <OfficeCloseDialog {...dialogProps} />}
    </>
  );
}
