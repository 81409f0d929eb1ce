import { invoiceEndpoints } from "@traslia/shared/contract/invoice-endpoints";
import type { Invoice } from "@traslia/shared/contract/invoices";
import { INVOICE_PAYMENT_METHODS } from "@traslia/shared/domain/invoices/invoice-status";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DateField, FieldRow, FormDialog, NumberField, SelectField, useApiForm } from "@/components/form";
import { useToday } from "@/hooks/use-now";
import { mutateApi } from "@/services/api/call-api";

type Props = { invoice: Invoice; onDismiss: () => void };

/** Records a payment or, if the balance is in the client's favour, a refund. Both are typed as positive amounts. */
export function PaymentDialog({ invoice, onDismiss }: Props): ReactNode {
  const { t } = useTranslation();
  const sign = invoice.outstandingAmount < 0 ? -1 : 1;
  const form = useApiForm({
    schema: invoiceEndpoints.addPayment.body,
    defaultValues: { date: useToday(), amount: sign * invoice.outstandingAmount, method: "transfer" },
    onSubmit: (values, id) =>
      mutateApi(invoiceEndpoints.addPayment, {
        params: { id: invoice.id },
        body: { ...values, id, amount: sign * values.amount },
      }),
    onSuccess: onDismiss,
  });
  const methodOptions = INVOICE_PAYMENT_METHODS.map((value) => ({
    value,
    label: t(`invoices.paymentMethods.${value}`),
  }));
  return (
    <FormDialog form={form} title={t(sign < 0 ? "invoices.addRefund" : "invoices.addPayment")} onDismiss={onDismiss}>
      <FieldRow minFieldWidth={170}>
        <NumberField control={form.control} name="amount" isDecimal unit="€" label={t("invoices.amount")} />
        <DateField control={form.control} name="date" label={t("fields.date")} />
      </FieldRow>
      <SelectField control={form.control} name="method" label={t("invoices.paymentMethod")} options={methodOptions} />
    </FormDialog>
  );
}
