import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { AddressField } from "@/components/addresses";
import { DateTimeField, FieldRow, NumberField, TextField } from "@/components/form";
import { Button, Card } from "@/components/ui";
import { TariffEstimate } from "@/features/tariffs";
import { useToday } from "@/hooks/use-now";
import { LeadTimeNotice } from "../partner/lead-time-notice";
import type { RequestForm } from "./request-form";

type Props = { form: RequestForm; /** At the end of the trip's card. */ children?: ReactNode };

export function RequestFields({ form: { control, getValues, setValue }, children }: Props): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const start: unknown = useWatch({ control, name: "start" });

  function swapRoute(): void {
    const { pickup = "", dropoff = "" } = getValues();
    setValue("pickup", dropoff, { shouldDirty: true });
    setValue("dropoff", pickup, { shouldDirty: true });
  }

  return (
    <>
      <Card
        title={t("services.trip")}
        icon="navigate-outline"
        accessory={
          <Button isIconOnly variant="plain" icon="swap-vertical" label={t("requests.swapRoute")} onPress={swapRoute} />
        }
      >
        <DateTimeField
          control={control}
          name="start"
          label={t("fields.date")}
          timeLabel={t("requests.pickupTime")}
          defaultDate={today}
        />
        {typeof start === "string" && <LeadTimeNotice start={start} />}
        <AddressField control={control} name="pickup" label={t("requests.fields.pickup")} />
        <AddressField control={control} name="dropoff" label={t("requests.fields.dropoff")} />
        <FieldRow>
          <NumberField control={control} name="passengerCount" label={t("requests.fields.passengerCount")} />
          <TextField control={control} name="flightNumber" kind="code" label={t("requests.fields.flightNumber")} />
        </FieldRow>
        <TariffEstimate control={control} />
        {children}
      </Card>
      <Card title={t("requests.leadPassenger")} icon="person-outline">
        <FieldRow minFieldWidth={240}>
          <TextField control={control} name="passengerName" kind="name" label={t("fields.name")} />
          <TextField
            control={control}
            name="passengerPhone"
            kind="phone"
            label={t("fields.phone")}
            hint={t("requests.phoneHint")}
          />
        </FieldRow>
      </Card>
      <Card title={t("requests.optionalDetails")} icon="document-text-outline">
        <TextField
          control={control}
          name="externalReference"
          label={t("requests.fields.externalReference")}
          hint={t("requests.referenceHint")}
        />
        <FieldRow>
          <NumberField control={control} name="luggageCount" label={t("requests.fields.luggageCount")} />
          <NumberField control={control} name="childSeatCount" label={t("requests.fields.childSeatCount")} />
        </FieldRow>
        <TextField
          control={control}
          name="notes"
          kind="multiline"
          label={t("requests.fields.notes")}
          hint={t("requests.notesHint")}
        />
      </Card>
    </>
  );
}
