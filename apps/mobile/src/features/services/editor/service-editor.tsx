import { serviceEndpoints } from "@traslia/shared/contract/service-endpoints";
import type { ServiceWithRecords } from "@traslia/shared/contract/services";
import { isFinishedState } from "@traslia/shared/domain/services/service-states";
import { getLocalDate } from "@traslia/shared/domain/time/local-time";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CheckboxField, FormScreen, useRecordForm } from "@/components/form";
import { useCloseAfterSave } from "@/components/records";
import { Notice } from "@/components/ui";
import { VtcCard } from "@/features/vtc";
import { useDateParam } from "@/hooks/use-date-param";
import { useOpenScreen } from "@/navigation/use-open-screen";
import { useFormatter } from "@/services/i18n/use-formatter";
import { ServiceActions } from "../detail/service-actions";
import { AssignmentFields } from "./assignment-fields";
import { BookingFields } from "./booking-fields";
import { PassengerFields } from "./passenger-fields";
import { PriceFields } from "./price-fields";
import { NEW_SERVICE_VALUES, serviceFormSchema } from "./service-form";
import { TripFields } from "./trip-fields";

type Props = { record: ServiceWithRecords | undefined; date?: string; initialValues?: typeof NEW_SERVICE_VALUES };

export function ServiceEditor({ record, date, initialValues = NEW_SERVICE_VALUES }: Props): ReactNode {
  const { t } = useTranslation();
  const { timeZone } = useFormatter();
  const defaultDate = useDateParam(date);
  const openScreen = useOpenScreen();
  const closeAfterSave = useCloseAfterSave();
  const form = useRecordForm({
    endpoints: serviceEndpoints,
    schema: serviceFormSchema,
    record,
    defaultValues: initialValues,
    onSuccess({ id, start, state, vtcMissingFields }) {
      if (record) closeAfterSave();
      else openScreen("Agenda", { date: getLocalDate(start, timeZone) });
      if (vtcMissingFields.length > 0 && !isFinishedState(state)) openScreen("ServiceVtc", { id });
    },
  });
  const sectionProps = { form, service: record };
  const isFinished = record !== undefined && isFinishedState(record.state);

  return (
    <FormScreen form={form} title={t(record ? "services.edit" : "services.new")} subtitle={record?.contractNumber}>
      {record?.seriesId && (
        <CheckboxField
          control={form.control}
          name="appliesToFollowing"
          label={t("serviceTools.appliesToFollowing")}
          hint={t("serviceTools.appliesToFollowingHint")}
        />
      )}
      {isFinished ? (
        <Notice tone="neutral" message={t("errors.SERVICE_FINISHED")} />
      ) : (
        <>
          <TripFields {...sectionProps} defaultDate={defaultDate} />
          <PassengerFields {...sectionProps} />
        </>
      )}
      <BookingFields {...sectionProps} />
      <PriceFields {...sectionProps} />
      {!isFinished && <AssignmentFields {...sectionProps} defaultDate={defaultDate} />}
      {record && <VtcCard service={record} hasUnsavedChanges={form.isDirty} />}
      {record && <ServiceActions service={record} />}
    </FormScreen>
  );
}
