import type { ServiceDetail } from "@traslia/shared/contract/services";
import { isFinishedState } from "@traslia/shared/domain/services/service-states";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui";
import { ServiceInvoiceButton } from "@/features/invoices";
import { VoucherButton } from "@/features/vouchers";
import { CancelServiceDialog } from "./cancel-service-dialog";

type Props = { service: ServiceDetail };

/** The actions on a saved service, which its detail and its editor both offer. */
export function ServiceActions({ service }: Props): ReactNode {
  const { t } = useTranslation();
  const [isCancelling, setCancelling] = useState(false);
  return (
    <>
      <ServiceInvoiceButton service={service} />
      {!isFinishedState(service.state) && <VoucherButton serviceId={service.id} />}
      {!isFinishedState(service.state) && (
        <Button
          variant="danger"
          icon="close-circle-outline"
          label={t("services.cancel")}
          onPress={() => setCancelling(true)}
        />
      )}
      {isCancelling && <CancelServiceDialog service={service} onDismiss={() => setCancelling(false)} />}
    </>
  );
}
