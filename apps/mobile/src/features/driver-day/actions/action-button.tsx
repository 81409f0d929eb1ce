import type { DriverAction } from "@traslia/shared/contract/driver-actions";
import { randomUUID } from "expo-crypto";
import { useState, type ComponentProps, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, type IconName } from "@/components/ui";
import { useAction } from "@/hooks/use-action";
import { useOpenScreen } from "@/navigation/use-open-screen";
import type { OwnService } from "@/services/outbox/apply-entries";
import { enqueueAction } from "@/services/outbox/edit-outbox";
import { getActionContext } from "./action-context";
import { ActionDialog, type DialogActionType } from "./action-dialog";

const ICON_BY_TYPE: Partial<Record<DriverAction["type"], IconName>> = {
  confirm: "checkmark",
  start: "play",
  arrive: "location-outline",
  board: "people-outline",
  close: "flag",
  add_expense: "receipt-outline",
  add_incident: "warning-outline",
};

type Props = Pick<ComponentProps<typeof Button>, "variant" | "style"> & {
  service: OwnService;
  type: DriverAction["type"];
};

/** Records an action at once, or opens the dialog or screen that asks for its values. A primary button is large. */
export function ActionButton({ service, type, ...props }: Props): ReactNode {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const [dialogType, setDialogType] = useState<DialogActionType>();

  const { run, isPending } = useAction(async (id: string) => {
    if (type === "confirm" || type === "arrive" || type === "board") {
      await enqueueAction(service.id, { id, type, ...getActionContext(service) });
    } else if (type === "close") {
      openScreen("CloseService", { id: service.id });
    } else {
      setDialogType(type);
    }
  });

  return (
    <>
      <Button
        {...props}
        isLarge={props.variant === "primary"}
        icon={ICON_BY_TYPE[type]}
        label={t(`driverDay.actions.${type}`)}
        isDisabled={isPending}
        onPress={() => run(randomUUID())}
      />
      {dialogType && <ActionDialog service={service} type={dialogType} onDismiss={() => setDialogType(undefined)} />}
    </>
  );
}
