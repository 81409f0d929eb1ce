import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { QueryBoundary } from "@/components/feedback";
import { FieldRow } from "@/components/form";
import { MetricCard, Row, Screen } from "@/components/ui";
import { AlertsCard } from "@/features/alerts";
import { NewServiceButton } from "@/features/services";
import { useToday } from "@/hooks/use-now";
import { useOpenScreen } from "@/navigation/use-open-screen";
import { capitalizeText } from "@traslia/shared/domain/formatter";
import { useFormatter } from "@/services/i18n/use-formatter";
import { useScreenFrame } from "@/theme/screen-frame";
import { NextServicesCard } from "../components/next-services-card";
import { ResourceStatusCard } from "../components/resource-status-card";
import { SetupChecklist } from "../components/setup-checklist";
import { useDayOverview } from "../hooks/use-day-overview";

const COUNTED_STATES = ["draft", "assigned", "started", "closed"] as const;

export function DashboardScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { isWide } = useScreenFrame();
  const openScreen = useOpenScreen();
  const today = useToday();

  return (
    <Screen
      title={t("dashboard.title")}
      subtitle={capitalizeText(formatDate(today, "long"))}
      actions={isWide && <NewServiceButton />}
    >
      <QueryBoundary query={useDayOverview(today)}>
        {(overview) => (
          <>
            <SetupChecklist overview={overview} />
            <Row isWrapping gap={isWide ? "md" : "sm"}>
              {COUNTED_STATES.filter((state) => isWide || state !== "assigned").map((state) => (
                <MetricCard
                  key={state}
                  label={t(`dashboard.counts.${state}`)}
                  value={String(overview.services.filter((service) => service.state === state).length)}
                  onPress={() => openScreen("Agenda", { filter: state })}
                />
              ))}
            </Row>
            <Row isWrapping gap="md" style={styles.cardRow}>
              <AlertsCard style={styles.card} />
              <NextServicesCard overview={overview} style={styles.card} />
            </Row>
            <FieldRow minFieldWidth={340}>
              <ResourceStatusCard type="driver" overview={overview} />
              <ResourceStatusCard type="vehicle" overview={overview} />
            </FieldRow>
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  cardRow: { alignItems: "flex-start" },
  card: { flexGrow: 1, flexShrink: 1, flexBasis: 480 },
});
