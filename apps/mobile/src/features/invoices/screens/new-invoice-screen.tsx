import type { ReactNode } from "react";
import { ScreenQueryBoundary } from "@/components/feedback";
import { useCompany } from "@/features/settings";
import { NewInvoiceForm } from "../editor/new-invoice-form";

type Props = { serviceId?: string };

export function NewInvoiceScreen({ serviceId }: Props): ReactNode {
  return (
    <ScreenQueryBoundary query={useCompany()}>
      {(company) => <NewInvoiceForm company={company} serviceId={serviceId} />}
    </ScreenQueryBoundary>
  );
}
