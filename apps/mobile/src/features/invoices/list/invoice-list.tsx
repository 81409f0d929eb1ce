import { narrowToRole } from "@traslia/shared/contract/core/endpoint";
import { invoiceEndpoints, type InvoiceFilter } from "@traslia/shared/contract/invoice-endpoints";
import type { InvoiceSummary, PartnerInvoice } from "@traslia/shared/contract/invoices";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { QueryBoundary } from "@/components/feedback";
import { Column, joinParts, Text, type TableColumn } from "@/components/ui";
import { DataList } from "@/components/ui/data-list";
import { useOpenScreen } from "@/navigation/use-open-screen";
import { useApiPages, type ListEndpoint } from "@/services/api/queries";
import { useFormatter } from "@/services/i18n/use-formatter";
import { useSessionUser } from "@/store/session-store";
import { InvoiceStatusBadge } from "../components/invoice-status-badge";
import { RecordStatusBadge } from "../components/record-status-badge";

const PAGE_SIZE = 50;

type ListedInvoice = Omit<PartnerInvoice, "lines"> & Partial<InvoiceSummary>;

const RECORD_COLUMN: TableColumn<ListedInvoice> = {
  title: "VERI*FACTU",
  flex: 1.2,
  renderCell: ({ recordStatus }) => recordStatus && <RecordStatusBadge status={recordStatus} />,
};

type Props = { filter: InvoiceFilter; emptyState: ReactNode };

export function InvoiceList({ filter, emptyState }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormatter();
  const openScreen = useOpenScreen();
  const endpoint: ListEndpoint<ListedInvoice> & Pick<typeof invoiceEndpoints.list, "query"> =
    useSessionUser().role === "partner" ? narrowToRole(invoiceEndpoints.list, "partner") : invoiceEndpoints.list;
  const query = useApiPages(endpoint, { query: { ...filter, limit: PAGE_SIZE } });
  const describeClient = ({ client, type }: ListedInvoice): string => client?.name ?? t(`invoices.types.${type}`);
  const columns: TableColumn<ListedInvoice>[] = [
    { title: t("invoices.number"), renderCell: ({ fullNumber }) => fullNumber },
    { title: t("fields.date"), renderCell: ({ issueDate }) => formatDate(issueDate) },
    { title: t("fields.client"), flex: 2.2, renderCell: describeClient },
    { title: t("fields.status"), renderCell: (invoice) => <InvoiceStatusBadge invoice={invoice} /> },
    ...(query.data?.some(({ recordStatus }) => recordStatus) ? [RECORD_COLUMN] : []),
    {
      title: t("invoices.dueDate"),
      renderCell: ({ dueDate, outstandingAmount }) => outstandingAmount > 0 && formatDate(dueDate),
    },
    {
      title: t("invoices.outstanding"),
      isNumeric: true,
      renderCell: ({ outstandingAmount }) => outstandingAmount !== 0 && formatAmount(outstandingAmount),
    },
    { title: t("invoices.total"), isNumeric: true, renderCell: ({ total }) => formatAmount(total) },
  ];

  return (
    <QueryBoundary query={query}>
      {(invoices) => (
        <DataList
          items={invoices}
          columns={columns}
          emptyState={emptyState}
          onEndReached={query.fetchNextPage}
          onPressItem={({ id }) => openScreen("Invoice", { id })}
          getCardContent={(invoice) => ({
            title: describeClient(invoice),
            subtitle: joinParts(invoice.fullNumber, formatDate(invoice.issueDate)),
            accessory: (
              <Column gap="xs" style={styles.accessory}>
                <Text variant="strong">{formatAmount(invoice.total)}</Text>
                <InvoiceStatusBadge invoice={invoice} />
                {invoice.needsRecordCorrection && <RecordStatusBadge status={invoice.recordStatus!} />}
              </Column>
            ),
          })}
        />
      )}
    </QueryBoundary>
  );
}

const styles = StyleSheet.create({ accessory: { alignItems: "flex-end" } });
