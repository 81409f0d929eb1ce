import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QueryBoundary } from "@/components/feedback";
import { Card, EmptyState, Screen } from "@/components/ui";
import { CardList } from "@/components/ui/card-list";
import { useSessionUser } from "@/store/session-store";
import { AlertRow } from "../components/alert-row";
import { NotificationPrompt } from "../components/notification-prompt";
import { useAlerts } from "../hooks/use-alerts";

export function AlertsScreen(): ReactNode {
  const { t } = useTranslation();
  const receivesReminders = useSessionUser().role !== "partner";
  const query = useAlerts();
  const count = query.data?.length;
  return (
    <Screen
      hasOwnScroll
      isNarrow
      title={t("alerts.title")}
      subtitle={count ? t("alerts.pendingCount", { count }) : undefined}
    >
      {receivesReminders && <NotificationPrompt explainsRefusal />}
      <QueryBoundary query={query}>
        {(alerts) =>
          alerts.length === 0 ? (
            <EmptyState
              icon="checkmark-done-outline"
              title={t("alerts.emptyTitle")}
              message={t("alerts.emptyMessage")}
            />
          ) : (
            <CardList
              items={alerts}
              renderCard={(alert) => (
                <Card isFlush>
                  <AlertRow key={alert.id} alert={alert} />
                </Card>
              )}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
