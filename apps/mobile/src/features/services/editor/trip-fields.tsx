import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AddressField } from "@/components/addresses";
import { DateTimeField, FieldRow, NumberField, TextField } from "@/components/form";
import { Card } from "@/components/ui";
import type { SectionProps } from "./service-form";
import { ServiceKindField } from "./service-kind-field";

type Props = SectionProps & { defaultDate: string };

export function TripFields({ form: { control }, defaultDate }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Card title={t("services.trip")} icon="navigate-outline">
      <ServiceKindField control={control} name="kind" />
      <DateTimeField
        control={control}
        name="start"
        label={t("fields.date")}
        timeLabel={t("fields.time")}
        defaultDate={defaultDate}
      />
      <AddressField control={control} name="pickup" label={t("services.fields.pickup")} />
      <AddressField control={control} name="dropoff" label={t("services.fields.dropoff")} />
      <FieldRow>
        <TextField control={control} name="flightNumber" kind="code" label={t("services.fields.flightNumber")} />
        <NumberField control={control} name="durationMinutes" unit="min" label={t("services.fields.durationMinutes")} />
      </FieldRow>
    </Card>
  );
}
