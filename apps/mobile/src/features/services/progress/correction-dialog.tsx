import { serviceEndpoints } from "@traslia/shared/contract/service-endpoints";
import { serviceResultSchema } from "@traslia/shared/contract/service-results";
import type { Service } from "@traslia/shared/contract/services";
import { pickChangedFields } from "@traslia/shared/domain/changed-fields";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FormDialog, useApiForm } from "@/components/form";
import { ClosingFields, KmField } from "@/features/service-records";
import { mutateApi } from "@/services/api/call-api";

const correctionSchema = serviceResultSchema.partial();

type Props = { service: Service; onDismiss: () => void };

export function CorrectionDialog({ service, onDismiss }: Props): ReactNode {
  const { t } = useTranslation();
  const [defaultValues] = useState({
    startKm: service.startKm ?? undefined,
    endKm: service.endKm ?? undefined,
    outcome: service.outcome ?? undefined,
    collectedAmount: service.collectedAmount,
  });
  const form = useApiForm({
    schema: correctionSchema,
    defaultValues,
    // Sends only the edited fields, so that a concurrent change of another field stands.
    onSubmit: (values) =>
      mutateApi(serviceEndpoints.update, {
        params: { id: service.id },
        body: { ...pickChangedFields(defaultValues, values), version: service.version },
      }),
    onSuccess: onDismiss,
  });
  return (
    <FormDialog form={form} title={t("serviceRecords.correctResult")} onDismiss={onDismiss}>
      <KmField control={form.control} name="startKm" />
      {defaultValues.endKm !== undefined && <ClosingFields hasCollection control={form.control} />}
    </FormDialog>
  );
}
