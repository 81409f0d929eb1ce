import { narrowToRole } from "@traslia/shared/contract/core/endpoint";
import { invoiceEndpoints } from "@traslia/shared/contract/invoice-endpoints";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QueryBoundary } from "@/components/feedback";
import { Notice, Screen } from "@/components/ui";
import { useApiQuery } from "@/services/api/queries";
import { useFormatter } from "@/services/i18n/use-formatter";
import { InvoiceHeaderCard } from "../components/invoice-header-card";
import { InvoiceLinesCard } from "../components/invoice-lines-card";
import { InvoicePdfButton } from "../components/invoice-pdf-button";
import { InvoiceStatusBadge } from "../components/invoice-status-badge";

const ownInvoiceEndpoint = narrowToRole(invoiceEndpoints.get, "partner");

type Props = { id: string };

export function PartnerInvoiceScreen({ id }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatter();
  const query = useApiQuery(ownInvoiceEndpoint, { params: { id } });
  return (
    <Screen title={query.data?.fullNumber ?? t("invoices.types.F1")}>
      <QueryBoundary query={query}>
        {(invoice) => (
          <>
            {invoice.outstandingAmount > 0 && (
              <Notice
                tone="neutral"
                message={`${t("invoices.outstanding")}: ${formatAmount(invoice.outstandingAmount)}`}
              />
            )}
            <InvoiceHeaderCard content={invoice} accessory={<InvoiceStatusBadge invoice={invoice} />} />
            <InvoicePdfButton id={id} />
            <InvoiceLinesCard content={invoice} />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
