import { serviceBatchEndpoints } from "@traslia/shared/contract/service-batches";
import type { Service } from "@traslia/shared/contract/services";
import { toZonedDateTime } from "@traslia/shared/domain/time/local-time";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CheckboxField, DateField, FormDialog, useApiForm } from "@/components/form";
import { WeekdaysField } from "@/components/form/weekdays-field";
import { mutateApi } from "@/services/api/call-api";
import { showToast } from "@/store/feedback-store";
import { useFormatter } from "@/services/i18n/use-formatter";

type Props = { service: Service; onDismiss: () => void };

export function RepeatServiceDialog({ service, onDismiss }: Props): ReactNode {
  const { t } = useTranslation();
  const { timeZone, formatTime } = useFormatter();
  const form = useApiForm({
    schema: serviceBatchEndpoints.repeat.body,
    defaultValues: { weekdays: [toZonedDateTime(service.start, timeZone).weekday] },
    onSubmit: (body) => mutateApi(serviceBatchEndpoints.repeat, { params: { id: service.id }, body }),
    onSuccess({ serviceCount }) {
      showToast(t("serviceTools.createdCount", { count: serviceCount }));
      onDismiss();
    },
  });
  return (
    <FormDialog
      form={form}
      title={t("serviceTools.repeat")}
      submitLabel={t("serviceTools.createSeries")}
      onDismiss={onDismiss}
    >
      <WeekdaysField
        control={form.control}
        name="weekdays"
        label={t("serviceTools.weekdays", { time: formatTime(service.start) })}
      />
      <DateField control={form.control} name="until" label={t("serviceTools.until")} />
      {service.driverId !== null && (
        <CheckboxField control={form.control} name="keepsAssignment" label={t("serviceTools.keepsAssignment")} />
      )}
    </FormDialog>
  );
}
