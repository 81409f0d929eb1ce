import { invoiceEndpoints } from "@traslia/shared/contract/invoice-endpoints";
import type { Invoice } from "@traslia/shared/contract/invoices";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CheckboxField, FormDialog, useApiForm } from "@/components/form";
import { Card, ListRow, Text } from "@/components/ui";
import { useClients } from "@/features/customers";
import { useOpenScreen } from "@/navigation/use-open-screen";
import { mutateApi } from "@/services/api/call-api";

type Props = { invoice: Invoice; onDismiss: () => void };

export function CorrectRecordDialog({ invoice, onDismiss }: Props): ReactNode {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const client = useClients().data?.find(({ id }) => id === invoice.clientId);
  const form = useApiForm({
    schema: invoiceEndpoints.correctRecord.body,
    onSubmit: (values, id) =>
      mutateApi(invoiceEndpoints.correctRecord, { params: { id: invoice.id }, body: { ...values, id } }),
    onSuccess: onDismiss,
  });

  function editClient(id: string): void {
    onDismiss();
    openScreen("Client", { id });
  }

  return (
    <FormDialog form={form} title={t("verifactu.correct")} submitLabel={t("verifactu.resubmit")} onDismiss={onDismiss}>
      <Text>{t("verifactu.correctMessage")}</Text>
      {client && (
        <Card isFlush>
          <ListRow
            icon="create-outline"
            title={client.name}
            subtitle={client.taxId}
            onPress={() => editClient(client.id)}
          />
        </Card>
      )}
      {client?.taxIdType === "nif" && client.kind === "person" && (
        <CheckboxField
          control={form.control}
          name="isClientUnregistered"
          label={t("verifactu.unregistered")}
          hint={t("verifactu.unregisteredHint")}
        />
      )}
    </FormDialog>
  );
}
