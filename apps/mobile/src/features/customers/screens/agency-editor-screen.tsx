import { agencyEndpoints, type Agency } from "@traslia/shared/contract/agencies";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FormScreen, NumberField, TextField, useRecordForm } from "@/components/form";
import { createRecordScreen, RecordRemoval, useCloseAfterSave } from "@/components/records";
import { Card } from "@/components/ui";
import { ContactFields } from "../components/contact-fields";

type Props = { record: Agency | undefined };

function AgencyEditor({ record }: Props): ReactNode {
  const { t } = useTranslation();
  const form = useRecordForm({
    endpoints: agencyEndpoints,
    schema: agencyEndpoints.create.body,
    record,
    defaultValues: { commissionRate: 0 },
    onSuccess: useCloseAfterSave(),
  });

  return (
    <FormScreen form={form} title={record?.name ?? t("customers.agencies.add")}>
      <Card>
        <TextField control={form.control} name="name" kind="name" label={t("fields.name")} />
        <NumberField
          control={form.control}
          name="commissionRate"
          isDecimal
          unit="%"
          label={t("customers.commissionRate")}
          hint={t("customers.commissionRateHint")}
        />
        <ContactFields control={form.control} />
      </Card>
      {record && <RecordRemoval endpoints={agencyEndpoints} record={record} name={record.name} />}
    </FormScreen>
  );
}

export const AgencyEditorScreen = createRecordScreen(agencyEndpoints.get, AgencyEditor);
