import { useLinkTo } from "@react-navigation/native";
import type { Alert } from "@traslia/shared/contract/alerts";
import { reminderEndpoints } from "@traslia/shared/contract/reminders";
import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { callApi } from "@/services/api/call-api";
import { getDependencies } from "@/services/dependencies";
import { useLanguage } from "@/services/i18n/use-language";
import { localPushGateway } from "@/services/push/local-push-gateway";
import type { PushMessage } from "@/services/push/push-gateway";
import { useSessionUser } from "@/store/session-store";
import { BANNER_ALERT_KINDS, type AlertView } from "../alert-views";
import { useAlertViewBuilder } from "../hooks/use-alert-view-builder";
import { useAlerts } from "../hooks/use-alerts";
import { EventBanner } from "./event-banner";

/** Registers the session for reminders, and shows each new reminder or urgent alert in a banner. */
export function AlertHost(): ReactNode {
  const { id: userId } = useSessionUser();
  const language = useLanguage();
  const openPath = useLinkTo();
  const buildView = useAlertViewBuilder();
  const { data: alerts, isFetchedAfterMount } = useAlerts();
  const [knownAlerts, setKnownAlerts] = useState<Alert[]>();
  const [banner, setBanner] = useState<AlertView>();

  if (isFetchedAfterMount && alerts !== knownAlerts) {
    const knownIds = new Set((knownAlerts ?? alerts)?.map(({ id }) => id));
    const newAlert = alerts?.find(({ id, kind }) => BANNER_ALERT_KINDS.includes(kind) && !knownIds.has(id));
    setKnownAlerts(alerts);
    if (newAlert) setBanner(buildView(newAlert));
  }

  const handleMessage = useEffectEvent((message: PushMessage) => {
    const openTarget = (): void => openPath(message.path);
    if (message.type === "opened") openTarget();
    else setBanner({ icon: "alarm-outline", title: message.title, description: message.body, openTarget });
  });

  useEffect(() => {
    const { pushGateway = localPushGateway } = getDependencies();
    const stopFunctions = [pushGateway.onMessage(handleMessage), pushGateway.register(userId)];
    return () => stopFunctions.forEach((stop) => stop());
  }, [userId]);

  useEffect(() => {
    // After a failure, emails keep their language until the app's next start.
    callApi(reminderEndpoints.updatePreferences, { body: { language } }).catch(() => undefined);
  }, [language]);

  return banner && <EventBanner view={banner} onHide={() => setBanner(undefined)} />;
}
