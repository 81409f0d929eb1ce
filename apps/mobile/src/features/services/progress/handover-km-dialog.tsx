import { handoverEndpoints, type Handover } from "@traslia/shared/contract/handovers";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FormDialog, useApiForm } from "@/components/form";
import { KmField } from "@/features/service-records";
import { mutateApi } from "@/services/api/call-api";

type Props = { handover: Handover; onDismiss: () => void };

export function HandoverKmDialog({ handover: { id, version, endKm }, onDismiss }: Props): ReactNode {
  const { t } = useTranslation();
  const form = useApiForm({
    schema: handoverEndpoints.update.body,
    defaultValues: { endKm: endKm ?? undefined },
    onSubmit: (values) => mutateApi(handoverEndpoints.update, { params: { id }, body: { ...values, version } }),
    onSuccess: onDismiss,
  });
  return (
    <FormDialog form={form} title={t("serviceRecords.correctHandover")} onDismiss={onDismiss}>
      <KmField control={form.control} name="endKm" />
    </FormDialog>
  );
}
