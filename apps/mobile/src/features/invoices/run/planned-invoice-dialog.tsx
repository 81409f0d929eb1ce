import { invoiceEndpoints } from "@traslia/shared/contract/invoice-endpoints";
import type { PlannedInvoice } from "@traslia/shared/domain/invoices/plan-invoice-run";
import type { ReactNode } from "react";
import { QueryBoundary } from "@/components/feedback";
import { Dialog } from "@/components/ui";
import { useApiQuery } from "@/services/api/queries";
import { InvoiceLinesCard } from "../components/invoice-lines-card";

type Props = { invoice: PlannedInvoice; onDismiss: () => void };

export function PlannedInvoiceDialog({ invoice: { clientName, serviceIds }, onDismiss }: Props): ReactNode {
  const query = useApiQuery(invoiceEndpoints.preview, { body: { serviceIds } }, { gcTime: 0 });
  return (
    <Dialog title={clientName} onDismiss={onDismiss}>
      <QueryBoundary query={query}>{(content) => <InvoiceLinesCard content={content} />}</QueryBoundary>
    </Dialog>
  );
}
