import { clientEndpoints, type Client } from "@traslia/shared/contract/clients";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FormScreen } from "@/components/form";
import { createRecordScreen, RecordRemoval, useCloseAfterSave } from "@/components/records";
import { Card } from "@/components/ui";
import { ClientFields } from "../components/client-fields";
import { useClientForm } from "../hooks/use-customer-forms";

type Props = { record: Client | undefined };

function ClientEditor({ record }: Props): ReactNode {
  const { t } = useTranslation();
  const form = useClientForm(record, useCloseAfterSave());

  return (
    <FormScreen form={form} title={record?.name ?? t("customers.clients.add")}>
      <Card>
        <ClientFields form={form} />
      </Card>
      {record && <RecordRemoval endpoints={clientEndpoints} record={record} name={record.name} />}
    </FormScreen>
  );
}

export const ClientEditorScreen = createRecordScreen(clientEndpoints.get, ClientEditor);
