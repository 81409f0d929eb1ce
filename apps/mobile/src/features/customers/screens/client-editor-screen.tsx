import { clientEndpoints, type Client } from "@traslia/shared/contract/clients";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FormScreen, TextField, useRecordForm } from "@/components/form";
import { createRecordScreen, RecordRemoval, useCloseAfterSave } from "@/components/records";
import { Card } from "@/components/ui";
import { ContactFields } from "../components/contact-fields";

type Props = { record: Client | undefined };

function ClientEditor({ record }: Props): ReactNode {
  const { t } = useTranslation();
  const form = useRecordForm({
    endpoints: clientEndpoints,
    schema: clientEndpoints.create.body,
    record,
    onSuccess: useCloseAfterSave(),
  });

  return (
    <FormScreen form={form} title={record?.name ?? t("customers.clients.add")}>
      <Card>
        <TextField control={form.control} name="name" kind="name" label={t("fields.name")} />
        <TextField control={form.control} name="taxId" kind="code" label={t("fields.taxId")} />
        <TextField control={form.control} name="address" label={t("fields.address")} />
        <ContactFields control={form.control} />
      </Card>
      {record && <RecordRemoval endpoints={clientEndpoints} record={record} name={record.name} />}
    </FormScreen>
  );
}

export const ClientEditorScreen = createRecordScreen(clientEndpoints.get, ClientEditor);
