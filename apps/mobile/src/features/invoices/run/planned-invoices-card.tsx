import type { PlannedInvoice } from "@traslia/shared/domain/invoices/plan-invoice-run";
import { sumAmounts } from "@traslia/shared/domain/money/amounts";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PagedRows } from "@/components/paged-rows";
import { Card, EmptyState, joinParts, ListRow, Text } from "@/components/ui";
import { useFormatter } from "@/services/i18n/use-formatter";
import { PlannedInvoiceDialog } from "./planned-invoice-dialog";

type Props = { invoices: readonly PlannedInvoice[] };

export function PlannedInvoicesCard({ invoices }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormatter();
  const [selectedInvoice, setSelectedInvoice] = useState<PlannedInvoice>();
  if (invoices.length === 0) {
    return (
      <EmptyState
        icon="checkmark-done-outline"
        title={t("invoices.run.emptyTitle")}
        message={t("invoices.run.emptyMessage")}
      />
    );
  }
  return (
    <Card
      isFlush
      title={t("invoices.run.planned", { count: invoices.length })}
      accessory={<Text variant="subheading">{formatAmount(sumAmounts(invoices.map(({ total }) => total)))}</Text>}
    >
      <PagedRows
        items={invoices}
        renderRow={(invoice) => (
          <ListRow
            key={invoice.serviceIds[0]}
            title={invoice.clientName}
            subtitle={joinParts(
              t("invoices.run.serviceCount", { count: invoice.serviceIds.length }),
              formatDate(invoice.month, "month"),
              invoice.agencyName,
            )}
            accessory={<Text variant="strong">{formatAmount(invoice.total)}</Text>}
            onPress={() => setSelectedInvoice(invoice)}
          />
        )}
      />
      {selectedInvoice && (
        <PlannedInvoiceDialog invoice={selectedInvoice} onDismiss={() => setSelectedInvoice(undefined)} />
      )}
    </Card>
  );
}
