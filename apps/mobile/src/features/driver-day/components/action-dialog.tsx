import { driverActionSchema } from "@traslia/shared/contract/driver-actions";
import type { DriverService } from "@traslia/shared/contract/services";
import { listActionWarnings, type ActionWarning } from "@traslia/shared/domain/services/action-warnings";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FormDialog, NumberField, TextField, useApiForm } from "@/components/form";
import { Notice } from "@/components/ui";
import { getDependencies } from "@/services/dependencies";
import { useFormatter } from "@/services/i18n/use-formatter";
import { useOwnServices } from "../hooks/use-own-services";
import { submitDriverAction } from "../submit-driver-action";

export type DialogActionType = "start" | "close" | "decline";

type Props = { service: DriverService; type: DialogActionType; onDismiss: () => void };

/** Asks for the km or the reason of an action. An unusual action needs a second press, after its warnings. */
export function ActionDialog({ service, type, onDismiss }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { data: ownServices = [] } = useOwnServices();
  const [shownWarnings, setShownWarnings] = useState<ActionWarning[]>([]);
  const title = t(`driverDay.actions.${type}`);

  const form = useApiForm({
    schema: driverActionSchema,
    defaultValues: {
      type,
      occurredAt: getDependencies().clock.now().toISOString(),
      ...(type === "start" && { startKm: service.vehicle?.odometerKm }),
    },
    async onSubmit(action, id) {
      const warnings = listActionWarnings(service, action, ownServices);
      setShownWarnings(warnings);
      if (warnings.some((warning) => !shownWarnings.includes(warning))) return;
      await submitDriverAction(service, { ...action, id });
      onDismiss();
    },
  });

  return (
    <FormDialog
      form={form}
      title={title}
      submitLabel={shownWarnings.length > 0 ? t("driverDay.continueAnyway") : title}
      isDestructive={type === "decline"}
      onDismiss={onDismiss}
    >
      {type === "start" && (
        <NumberField
          control={form.control}
          name="startKm"
          unit="km"
          label={t("services.fields.startKm")}
          hint={t("driverDay.startKmHint")}
        />
      )}
      {type === "close" && (
        <NumberField
          autoFocus
          control={form.control}
          name="endKm"
          unit="km"
          label={t("services.fields.endKm")}
          hint={t("driverDay.endKmHint", { km: formatNumber(service.startKm ?? 0) })}
        />
      )}
      {type === "decline" && (
        <TextField
          autoFocus
          control={form.control}
          name="reason"
          label={t("fields.reason")}
          hint={t("driverDay.declineHint")}
        />
      )}
      {shownWarnings.map((warning) => (
        <Notice key={warning} tone="warning" message={t(`driverDay.warnings.${warning}`)} />
      ))}
    </FormDialog>
  );
}
