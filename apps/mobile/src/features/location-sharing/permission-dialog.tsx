import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DeviceSettingsButton } from "@/components/device-settings-button";
import { Button, Dialog, Notice, Text } from "@/components/ui";
import { useAction } from "@/hooks/use-action";
import { CONTINUES_IN_BACKGROUND } from "@/services/location/location-updates";
import { requestSharing } from "./update-tracking";

type Props = { onDismiss: () => void };

/** Explains the use of the location before the system asks for it. */
export function PermissionDialog({ onDismiss }: Props): ReactNode {
  const { t } = useTranslation();
  const [isBlocked, setBlocked] = useState(false);
  const request = useAction(async () => ((await requestSharing()) ? onDismiss() : setBlocked(true)));
  return (
    <Dialog
      title={t("live.sharing.explanationTitle")}
      onDismiss={onDismiss}
      actions={
        <>
          <Button label={t("live.sharing.notNow")} onPress={onDismiss} />
          <Button variant="primary" label={t("common.continue")} isLoading={request.isPending} onPress={request.run} />
        </>
      }
    >
      <Text>{t("live.sharing.explanation")}</Text>
      <Text>{t(CONTINUES_IN_BACKGROUND ? "live.sharing.inBackground" : "live.sharing.inForeground")}</Text>
      {isBlocked && <Notice tone="warning" message={t("live.sharing.blocked")} />}
      {isBlocked && <DeviceSettingsButton />}
    </Dialog>
  );
}
