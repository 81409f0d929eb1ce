import { invoiceEndpoints } from "@traslia/shared/contract/invoice-endpoints";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QueryBoundary } from "@/components/feedback";
import { Notice, Screen } from "@/components/ui";
import { useApiQuery } from "@/services/api/queries";
import { InvoiceHeaderCard } from "../components/invoice-header-card";
import { InvoiceLinesCard } from "../components/invoice-lines-card";
import { InvoiceStatusBadge } from "../components/invoice-status-badge";
import { CorrectionActions } from "../detail/correction-actions";
import { HashesCard } from "../detail/hashes-card";
import { PaymentsCard } from "../detail/payments-card";
import { PdfActions } from "../detail/pdf-actions";
import { RecordsCard } from "../detail/records-card";
import { RelatedInvoicesCard } from "../detail/related-invoices-card";

type Props = { id: string };

export function InvoiceScreen({ id }: Props): ReactNode {
  const { t } = useTranslation();
  const query = useApiQuery(invoiceEndpoints.get, { params: { id } });
  return (
    <Screen title={query.data?.fullNumber ?? t("invoices.types.F1")}>
      <QueryBoundary query={query}>
        {(invoice) => (
          <>
            {invoice.annulmentReason !== null && (
              <Notice tone="neutral" message={t("verifactu.annulledBecause", { reason: invoice.annulmentReason })} />
            )}
            <InvoiceHeaderCard content={invoice} accessory={<InvoiceStatusBadge invoice={invoice} />} />
            <PdfActions invoice={invoice} />
            <PaymentsCard invoice={invoice} />
            <RecordsCard invoice={invoice} />
            <RelatedInvoicesCard invoice={invoice} />
            <InvoiceLinesCard content={invoice} />
            <HashesCard invoice={invoice} />
            <CorrectionActions invoice={invoice} />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
