import type { LocalFile } from "@traslia/shared/contract/core/binary";
import { driverActionSchema, type DriverAction } from "@traslia/shared/contract/driver-actions";
import { createValidationError } from "@traslia/shared/domain/errors";
import { isPaidOnBoard } from "@traslia/shared/domain/money/amount-to-collect";
import { listActionWarnings, type ActionWarning } from "@traslia/shared/domain/services/action-warnings";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useApiForm, type ApiForm } from "@/components/form";
import type { OwnService } from "@/services/outbox/apply-entries";
import { enqueueAction } from "@/services/outbox/edit-outbox";
import { useOwnServices } from "../hooks/use-own-services";
import { isOpenService } from "../service-predicates";
import { getActionContext } from "./action-context";

export const actionFormSchema = driverActionSchema.and(z.object({ photo: z.custom<LocalFile>().nullish() }));

export type ActionForm = ApiForm<z.input<typeof actionFormSchema>>;

/** Includes services that the driver has closed offline. */
function withLatestReading(service: OwnService, ownServices: readonly OwnService[]): OwnService {
  const { vehicle, vehicleId } = service;
  const ownReading = ownServices.findLast((other) => other.vehicleId === vehicleId && other.endKm !== null)?.endKm;
  if (!vehicle || !ownReading) return service;
  return { ...service, vehicle: { ...vehicle, odometerKm: Math.max(ownReading, vehicle.odometerKm ?? 0) } };
}

/** A form that stores one action in the outbox. An unusual action needs a second press, after its `warnings`. */
export function useActionForm(
  ownService: OwnService,
  type: DriverAction["type"],
  onStored: () => void,
): { form: ActionForm; warnings: ActionWarning[]; submitLabel: string } {
  const { t } = useTranslation();
  const { data: ownServices = [] } = useOwnServices();
  const [warnings, setWarnings] = useState<ActionWarning[]>([]);
  const service = withLatestReading(ownService, ownServices);

  const form = useApiForm({
    schema: actionFormSchema,
    defaultValues: {
      type,
      ...getActionContext(service),
      ...(type === "start" && { startKm: service.vehicle?.odometerKm }),
      ...(type === "close" && { outcome: "completed", collectedAmount: service.amountToCollect }),
      ...(type === "add_expense" && { paidBy: "driver" }),
    } as z.input<typeof actionFormSchema>,
    async onSubmit({ photo, ...values }, id) {
      const action = { ...values, ...getActionContext(service), id };
      if (action.type === "close" && isPaidOnBoard(service.paymentMethod) && action.collectedAmount === null) {
        throw createValidationError({
          field: "collectedAmount",
          code: "REQUIRED",
          message: "Required when paid on board",
        });
      }
      const actionWarnings = listActionWarnings(service, action, ownServices.filter(isOpenService));
      setWarnings(actionWarnings);
      if (actionWarnings.some((warning) => !warnings.includes(warning))) return false;
      await enqueueAction(service.id, action, photo);
      return true;
    },
    onSuccess: (isStored) => isStored && onStored(),
  });
  return {
    form,
    warnings,
    submitLabel: t(warnings.length > 0 ? "driverDay.continueAnyway" : `driverDay.actions.${type}`),
  };
}
