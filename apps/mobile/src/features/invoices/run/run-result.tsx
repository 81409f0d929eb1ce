import type { InvoiceRunResult } from "@traslia/shared/contract/invoice-runs";
import { DomainError } from "@traslia/shared/domain/errors";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui";
import { describeError } from "@/services/i18n/describe-error";
import { useFormatter } from "@/services/i18n/use-formatter";
import { IssuedInvoicesCard } from "./issued-invoices-card";

type Props = {
  /** Null after a cancellation. */
  result: InvoiceRunResult | null;
};

export function RunResult({ result }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatter();
  if (!result) return <Notice tone="neutral" message={t("invoices.run.cancelled")} />;
  const count = result.invoiceIds.length;
  return (
    <>
      {count > 0 && (
        <Notice tone="success" message={t("invoices.run.issued", { count, total: formatAmount(result.total) })} />
      )}
      {result.failures.map(({ clientName, error: { code, message, details } }, index) => (
        <Notice
          key={index}
          tone="error"
          message={`${clientName}: ${describeError(new DomainError(code, message, details))}`}
        />
      ))}
      {count > 0 && <IssuedInvoicesCard key={result.invoiceIds[0]} invoices={result.invoices} />}
    </>
  );
}
