import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DeviceSettingsButton } from "@/components/device-settings-button";
import { Button, Notice } from "@/components/ui";
import { useAction } from "@/hooks/use-action";
import { invalidateEntities } from "@/services/api/query-client";
import { systemNotifications } from "@/services/push/system-notifications";

/** Like every query key, it begins with the entities that the query reads. */
const QUERY_KEY = [["reminders"], "notification-permission"];

type Props = { explainsRefusal?: boolean };

/** Offers to turn on notifications for as long as the system can still ask. */
export function NotificationPrompt({ explainsRefusal }: Props): ReactNode {
  const { t } = useTranslation();
  const { data: permission } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: systemNotifications.getPermission,
    networkMode: "always",
    staleTime: 0,
  });
  const request = useAction(async () => {
    await systemNotifications.requestPermission();
    invalidateEntities(["reminders"]);
  });
  if (!permission || permission === "granted" || (permission === "denied" && !explainsRefusal)) return null;

  return (
    <Notice
      tone="neutral"
      icon="notifications-off-outline"
      message={t(`alerts.notifications.${permission}`)}
      action={
        permission === "denied" ? (
          <DeviceSettingsButton isIconOnly />
        ) : (
          <Button label={t("alerts.notifications.allow")} onPress={request.run} />
        )
      }
    />
  );
}
