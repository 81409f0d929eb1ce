import { invoiceEndpoints } from "@traslia/shared/contract/invoice-endpoints";
import type { Invoice } from "@traslia/shared/contract/invoices";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PagedRows } from "@/components/paged-rows";
import { Button, Card, joinParts, ListRow } from "@/components/ui";
import { useAction } from "@/hooks/use-action";
import { mutateApi } from "@/services/api/call-api";
import { useFormatter } from "@/services/i18n/use-formatter";
import { requestConfirmation } from "@/store/feedback-store";
import { PaymentDialog } from "./payment-dialog";

type Props = { invoice: Invoice };

export function PaymentsCard({ invoice }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormatter();
  const [isAdding, setAdding] = useState(false);
  const { id, payments, outstandingAmount } = invoice;
  const isRefund = outstandingAmount < 0;
  const removal = useAction(async (invoicePaymentId: string) => {
    const isConfirmed = await requestConfirmation({
      title: t("invoices.removePayment"),
      message: t("invoices.removePaymentMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed) await mutateApi(invoiceEndpoints.removePayment, { params: { id, invoicePaymentId } });
  });

  if (payments.length === 0 && outstandingAmount === 0) return null;
  return (
    <Card isFlush icon="cash-outline" title={t("invoices.payments")}>
      <PagedRows
        items={payments}
        renderRow={(payment) => (
          <ListRow
            key={payment.id}
            title={formatAmount(payment.amount)}
            subtitle={joinParts(
              formatDate(payment.date),
              t(`invoices.paymentMethods.${payment.method}`),
              payment.serviceId && t("invoices.paidWithService"),
            )}
            accessory={
              !payment.serviceId && (
                <Button
                  isIconOnly
                  variant="plain"
                  icon="trash-outline"
                  label={t("invoices.removePayment")}
                  onPress={() => removal.run(payment.id)}
                />
              )
            }
          />
        )}
      />
      {outstandingAmount !== 0 && (
        <ListRow
          title={formatAmount(Math.abs(outstandingAmount))}
          subtitle={t(isRefund ? "invoices.statuses.refundDue" : "invoices.outstanding")}
          accessory={
            <Button
              label={t(isRefund ? "invoices.addRefund" : "invoices.addPayment")}
              onPress={() => setAdding(true)}
            />
          }
        />
      )}
      {isAdding && <PaymentDialog invoice={invoice} onDismiss={() => setAdding(false)} />}
    </Card>
  );
}
