import type { DriverAction } from "@traslia/shared/contract/driver-actions";
import { isPaidOnBoard } from "@traslia/shared/domain/money/amount-to-collect";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PhotoField } from "@/components/files";
import { TextField } from "@/components/form";
import { ClosingFields, ExpenseFields, KmField } from "@/features/service-records";
import { useFormatter } from "@/services/i18n/use-formatter";
import type { LocalService } from "@/services/outbox/local-schedule";
import type { ActionForm } from "./use-action-form";

type Props = { form: ActionForm; type: DriverAction["type"]; service: LocalService | undefined };

export function ActionFields({ form: { control, setValue }, type, service }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();

  switch (type) {
    case "decline":
      return <TextField control={control} name="reason" label={t("fields.reason")} hint={t("driverDay.declineHint")} />;
    case "start":
      return <KmField control={control} name="startKm" hint={t("driverDay.startKmHint")} />;
    case "close":
      return (
        <ClosingFields
          control={control}
          hasCollection={!service || isPaidOnBoard(service.paymentMethod)}
          endKmHint={
            typeof service?.startKm === "number"
              ? t("driverDay.endKmHint", { km: formatNumber(service.startKm) })
              : undefined
          }
          collectionHint={service && t(`services.paymentMethods.${service.paymentMethod}`)}
          onSelectOutcome={(outcome) => {
            if (service && isPaidOnBoard(service.paymentMethod)) {
              setValue("collectedAmount", outcome === "no_show" ? 0 : service.amountToCollect);
            }
          }}
        />
      );
    case "add_expense":
      return (
        <>
          <ExpenseFields control={control} />
          <PhotoField control={control} name="photo" label={t("serviceRecords.receipt")} />
        </>
      );
    case "add_incident":
      return (
        <>
          <TextField control={control} name="text" kind="multiline" label={t("serviceRecords.incidentText")} />
          <PhotoField control={control} name="photo" label={t("serviceRecords.photo")} />
        </>
      );
    default:
      return null;
  }
}
