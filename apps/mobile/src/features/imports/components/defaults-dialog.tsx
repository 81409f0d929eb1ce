import { importEndpoints, type ImportPreview } from "@traslia/shared/contract/imports";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AddressField } from "@/components/addresses";
import { DateField, FormDialog, NumberField, useApiForm } from "@/components/form";
import { callApi } from "@/services/api/call-api";
import { cachePreview } from "../hooks/use-import-preview";
import { getRelevantDefaults } from "../inspect-preview";

type Props = { preview: ImportPreview; onDismiss: () => void };

export function DefaultsDialog({ preview, onDismiss }: Props): ReactNode {
  const { t } = useTranslation();
  const { defaultDate, impliedAddress, departureLeadMinutes } = preview.options;
  const isRelevant = getRelevantDefaults(preview);
  const form = useApiForm({
    schema: importEndpoints.update.body,
    defaultValues: { defaultDate, impliedAddress, departureLeadMinutes },
    onSubmit: (body) => callApi(importEndpoints.update, { params: { id: preview.id }, body }).then(cachePreview),
    onSuccess: onDismiss,
  });
  const { control } = form;

  return (
    <FormDialog form={form} title={t("imports.defaultsTitle")} onDismiss={onDismiss}>
      {isRelevant.defaultDate && <DateField control={control} name="defaultDate" label={t("imports.fields.date")} />}
      {isRelevant.impliedAddress && (
        <AddressField control={control} name="impliedAddress" label={t("imports.impliedAddress")} />
      )}
      {isRelevant.departureLeadMinutes && (
        <NumberField
          control={control}
          name="departureLeadMinutes"
          unit="min"
          label={t("imports.departureLeadMinutes")}
        />
      )}
    </FormDialog>
  );
}
