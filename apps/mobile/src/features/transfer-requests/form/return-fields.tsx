import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { DateTimeField, TextField } from "@/components/form";
import { Button } from "@/components/ui";
import { TariffEstimate } from "@/features/tariffs";
import type { RequestForm } from "./request-form";

type Props = { form: RequestForm };

export function ReturnFields({ form: { control, setValue, unregister } }: Props): ReactNode {
  const { t } = useTranslation();
  const [returnTrip, pickup, dropoff] = useWatch({ control, name: ["returnTrip", "pickup", "dropoff"] });

  if (!returnTrip)
    return (
      <Button icon="repeat" label={t("requests.addReturn")} onPress={() => setValue("returnTrip", { start: "" })} />
    );
  return (
    <>
      <DateTimeField
        control={control}
        name="returnTrip.start"
        label={t("requests.returnDate")}
        timeLabel={t("requests.returnTime")}
        hint={t("requests.returnHint")}
      />
      <TextField control={control} name="returnTrip.flightNumber" kind="code" label={t("requests.returnFlight")} />
      <TariffEstimate control={control} trip={{ start: returnTrip.start, pickup: dropoff, dropoff: pickup }} />
      <Button
        variant="plain"
        icon="close"
        label={t("requests.removeReturn")}
        onPress={() => unregister("returnTrip")}
      />
    </>
  );
}
