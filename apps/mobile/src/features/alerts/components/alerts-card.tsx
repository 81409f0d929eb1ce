import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";
import { FailureMessage } from "@/components/feedback/failure-message";
import { Card, ListRow, Text } from "@/components/ui";
import { useOpenScreen } from "@/navigation/use-open-screen";
import { useAlerts } from "../hooks/use-alerts";
import { AlertRow } from "./alert-row";

const MAX_ROW_COUNT = 4;

type Props = { style: StyleProp<ViewStyle> };

/** The most severe alerts. Renders nothing while there are none. */
export function AlertsCard({ style }: Props): ReactNode {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const { data: alerts, error, refetch } = useAlerts();
  if (!alerts) return error && <FailureMessage error={error} onRetry={() => void refetch()} />;
  if (alerts.length === 0) return null;

  return (
    <Card
      isFlush
      style={style}
      title={t("alerts.title")}
      icon="notifications-outline"
      accessory={<Text variant="subheading">{alerts.length}</Text>}
    >
      {alerts.slice(0, MAX_ROW_COUNT).map((alert) => (
        <AlertRow key={alert.id} alert={alert} />
      ))}
      {alerts.length > MAX_ROW_COUNT && (
        <ListRow title={t("dashboard.showAll", { total: alerts.length })} onPress={() => openScreen("Alerts")} />
      )}
    </Card>
  );
}
