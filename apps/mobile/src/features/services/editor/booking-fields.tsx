import { isFieldEditable } from "@traslia/shared/domain/services/office-edit";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DateTimeField, FieldRow, TextField } from "@/components/form";
import { Card } from "@/components/ui";
import { AgencySelectField, ClientSelectField } from "@/features/customers";
import type { SectionProps } from "./service-form";

export function BookingFields({ form: { control }, service }: SectionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card title={t("services.booking")} icon="document-text-outline">
      <FieldRow minFieldWidth={240}>
        <AgencySelectField control={control} name="agencyId" emptyLabel={t("services.noAgency")} />
        <ClientSelectField control={control} name="clientId" emptyLabel={t("services.noClient")} />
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
