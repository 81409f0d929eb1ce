import { invoiceEndpoints } from "@traslia/shared/contract/invoice-endpoints";
import type { Service } from "@traslia/shared/contract/services";
import { getBillablePrice } from "@traslia/shared/domain/invoices/service-billing";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui";
import { useAction } from "@/hooks/use-action";
import { useOpenScreen } from "@/navigation/use-open-screen";
import { openApiFile } from "@/services/files/open-api-file";

type Props = { service: Service };

export function ServiceInvoiceButton({ service }: Props): ReactNode {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const { id: serviceId, invoiceId } = service;
  const reopening = useAction((id: string) => {
    openScreen("Invoice", { id });
    return openApiFile(invoiceEndpoints.getPdf, { params: { id } });
  });

  if (invoiceId)
    return <Button icon="receipt-outline" label={t("invoices.reopen")} onPress={() => reopening.run(invoiceId)} />;
  if (service.state === "cancelled" && getBillablePrice(service) === null) return null;
  return (
    <Button
      icon="receipt-outline"
      label={t("invoices.issue")}
      onPress={() => openScreen("NewInvoice", { serviceId })}
    />
  );
}
