import type { DriverService } from "@traslia/shared/contract/services";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui";
import { ActionDialog, type DialogActionType } from "./action-dialog";
import { ConfirmButton } from "./confirm-button";

type Props = { service: DriverService };

export function NextAction({ service }: Props): ReactNode {
  const { t } = useTranslation();
  const [dialogType, setDialogType] = useState<DialogActionType>();
  const { state } = service;
  return (
    <>
      {state === "assigned" && <ConfirmButton isDominant service={service} />}
      {state === "confirmed" && (
        <Button
          isLarge
          variant="primary"
          icon="play"
          label={t("driverDay.actions.start")}
          onPress={() => setDialogType("start")}
        />
      )}
      {state === "started" && (
        <Button
          isLarge
          variant="primary"
          icon="flag"
          label={t("driverDay.actions.close")}
          onPress={() => setDialogType("close")}
        />
      )}
      {(state === "assigned" || state === "confirmed") && (
        <Button variant="plain" label={t("driverDay.actions.decline")} onPress={() => setDialogType("decline")} />
      )}
      {dialogType && <ActionDialog service={service} type={dialogType} onDismiss={() => setDialogType(undefined)} />}
    </>
  );
}
