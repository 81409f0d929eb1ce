import { serviceBatchEndpoints } from "@traslia/shared/contract/service-batches";
import type { Service } from "@traslia/shared/contract/services";
import { capitalizeText } from "@traslia/shared/domain/formatter";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { FieldRow, FormScreen, NumberField, SelectField, useApiForm } from "@/components/form";
import { Card } from "@/components/ui";
import type { DayPlan } from "@/features/assignment";
import { mutateApi } from "@/services/api/call-api";
import { useFormatter } from "@/services/i18n/use-formatter";
import { useScreenFrame } from "@/theme/screen-frame";
import { showBatchResult } from "../show-batch-result";
import { DelayPreview } from "./delay-preview";

const { minutes: minutesField } = serviceBatchEndpoints.delay.body.shape;
const flightDelaySchema = z.object({ flightNumber: z.string(), minutes: minutesField });

type Props = { plan: DayPlan; servicesByFlight: Map<string, Service[]>; initialFlightNumber: string | undefined };

export function FlightDelayForm({ plan, servicesByFlight, initialFlightNumber }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatter();
  const { goBack } = useScreenFrame();
  const form = useApiForm({
    schema: flightDelaySchema,
    defaultValues: { flightNumber: initialFlightNumber },
    onSubmit({ flightNumber, minutes }, id) {
      const serviceIds = (servicesByFlight.get(flightNumber) ?? []).map((service) => service.id);
      return mutateApi(serviceBatchEndpoints.delay, { body: { id, serviceIds, minutes } }).then(showBatchResult);
    },
    onSuccess: goBack,
  });
  const [flightNumber, minutes] = useWatch({ control: form.control, name: ["flightNumber", "minutes"] });
  const flightOptions = [...servicesByFlight].map(([value, services]) => ({
    value,
    label: value,
    description: services.map(({ start }) => formatTime(start)).join(", "),
  }));

  return (
    <FormScreen
      form={form}
      title={t("serviceTools.delayFlight")}
      subtitle={capitalizeText(formatDate(plan.date, "long"))}
      submitLabel={t("serviceTools.moveServices")}
    >
      <Card>
        <FieldRow>
          <SelectField
            control={form.control}
            name="flightNumber"
            label={t("services.fields.flightNumber")}
            options={flightOptions}
          />
          <NumberField control={form.control} name="minutes" unit="min" label={t("serviceTools.delay")} />
        </FieldRow>
      </Card>
      <DelayPreview
        services={servicesByFlight.get(flightNumber) ?? []}
        minutes={minutesField.catch(0).parse(minutes)}
        context={plan.context}
      />
    </FormScreen>
  );
}
