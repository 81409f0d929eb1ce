import type { AssignmentIssue } from "@traslia/shared/contract/assignment-issues";
import { checkAssignment } from "@traslia/shared/domain/assignment/check-assignment";
import { getLocalDate } from "@traslia/shared/domain/time/local-time";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FieldRow, SelectField, TextField } from "@/components/form";
import { NEW_RECORD_ID, toRecordOptions } from "@/components/records";
import { Card } from "@/components/ui";
import { IssueNotices, useDayPlan } from "@/features/assignment";
import { describeVehicle, useDrivers, useVehicles } from "@/features/fleet";
import { useFormatter } from "@/services/i18n/use-formatter";
import { serviceFormSchema, type SectionProps } from "./service-form";

const checkedFieldsSchema = serviceFormSchema.pick({
  kind: true,
  start: true,
  durationMinutes: true,
  passengers: true,
});

const UNSAVED_SERVICE = {
  id: NEW_RECORD_ID,
  state: "draft",
  pickupLat: null,
  pickupLng: null,
  dropoffLat: null,
  dropoffLng: null,
} as const;

type Props = SectionProps & { defaultDate: string };

export function AssignmentFields({ form: { control, setValue }, service, defaultDate }: Props): ReactNode {
  const { t } = useTranslation();
  const { timeZone } = useFormatter();
  const { data: drivers } = useDrivers();
  const { data: vehicles } = useVehicles();
  const { driverId = null, vehicleId = null, ...values } = useWatch({ control });
  const checkedFields = checkedFieldsSchema.safeParse(values).data;
  const { data: plan } = useDayPlan(checkedFields ? getLocalDate(checkedFields.start, timeZone) : defaultDate);
  const isHandOver = service?.state === "started" && (driverId !== service.driverId || vehicleId !== service.vehicleId);

  function listIssues(): AssignmentIssue[] {
    if (!plan || !checkedFields) return [];
    const { durationMinutes = null } = checkedFields;
    return checkAssignment(
      { ...(service ?? UNSAVED_SERVICE), ...checkedFields, durationMinutes, driverId, vehicleId },
      plan.context,
    );
  }

  function applyDefaultVehicle(selectedDriverId: unknown): void {
    const defaultVehicleId = drivers?.find(({ id }) => id === selectedDriverId)?.defaultVehicleId;
    const isVehicleChosenFirst = vehicleId !== null && driverId === null;
    if (!isVehicleChosenFirst && vehicles?.some(({ id, active }) => active && id === defaultVehicleId)) {
      setValue("vehicleId", defaultVehicleId, { shouldDirty: true });
    }
  }

  return (
    <Card title={t("services.assignment")} icon="car-outline">
      <FieldRow minFieldWidth={200}>
        <SelectField
          control={control}
          name="driverId"
          label={t("fields.driver")}
          options={toRecordOptions(drivers, service?.driverId, ({ name }) => ({ label: name }))}
          emptyLabel={t("services.states.draft")}
          onSelect={applyDefaultVehicle}
        />
        <SelectField
          control={control}
          name="vehicleId"
          label={t("fields.vehicle")}
          options={toRecordOptions(vehicles, service?.vehicleId, describeVehicle)}
          emptyLabel={t("services.states.draft")}
        />
      </FieldRow>
      <IssueNotices issues={listIssues()} />
      {isHandOver && (
        <TextField control={control} name="reason" label={t("fields.reason")} hint={t("services.handOverHint")} />
      )}
    </Card>
  );
}
