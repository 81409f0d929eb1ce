import { isFieldEditable } from "@traslia/shared/domain/services/office-edit";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DateTimeField, FieldRow, SelectField, TextField } from "@/components/form";
import { toRecordOptions } from "@/components/records";
import { Card } from "@/components/ui";
import { useAgencies, useClients } from "@/features/customers";
import type { SectionProps } from "./service-form";

export function BookingFields({ form: { control }, service }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const agencyOptions = toRecordOptions(useAgencies().data, service?.agencyId, ({ name }) => ({ label: name }));
  const clientOptions = toRecordOptions(useClients().data, service?.clientId, ({ name, taxId }) => ({
    label: name,
    description: taxId,
  }));

  return (
    <Card title={t("services.booking")} icon="document-text-outline">
      <FieldRow minFieldWidth={200}>
        <SelectField
          control={control}
          name="agencyId"
          label={t("fields.agency")}
          options={agencyOptions}
          emptyLabel={t("services.noAgency")}
        />
        <SelectField
          control={control}
          name="clientId"
          label={t("fields.client")}
          options={clientOptions}
          emptyLabel={t("services.noClient")}
        />
      </FieldRow>
      <TextField
        control={control}
        name="externalReference"
        autoCorrect={false}
        label={t("services.fields.externalReference")}
      />
      <DateTimeField
        control={control}
        name="contractedAt"
        label={t("services.fields.contractedAt")}
        timeLabel={t("services.contractTime")}
        hint={service ? undefined : t("services.contractedAtHint")}
        isDisabled={service && !isFieldEditable(service.state, "contractedAt")}
      />
      <TextField
        control={control}
        name="officeNotes"
        kind="multiline"
        label={t("services.fields.officeNotes")}
        hint={t("services.officeNotesHint")}
      />
    </Card>
  );
}
