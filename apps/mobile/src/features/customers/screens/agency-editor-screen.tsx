import { agencyEndpoints, type Agency } from "@traslia/shared/contract/agencies";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FormScreen } from "@/components/form";
import { createRecordScreen, RecordRemoval, useCloseAfterSave } from "@/components/records";
import { Card } from "@/components/ui";
import { AgencyUsersCard } from "@/features/users";
import { AgencyFields } from "../components/agency-fields";
import { useAgencyForm } from "../hooks/use-customer-forms";

type Props = { record: Agency | undefined };

function AgencyEditor({ record }: Props): ReactNode {
  const { t } = useTranslation();
  const form = useAgencyForm(record, useCloseAfterSave());

  return (
    <FormScreen form={form} title={record?.name ?? t("customers.agencies.add")}>
      <Card>
        <AgencyFields form={form} />
      </Card>
      {record && <AgencyUsersCard agencyId={record.id} />}
      {record && <RecordRemoval endpoints={agencyEndpoints} record={record} name={record.name} />}
    </FormScreen>
  );
}

export const AgencyEditorScreen = createRecordScreen(agencyEndpoints.get, AgencyEditor);
