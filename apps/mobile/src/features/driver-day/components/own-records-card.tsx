import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card, Row } from "@/components/ui";
import { ExpenseRow, IncidentRow } from "@/features/service-records";
import type { OwnService } from "@/services/outbox/apply-entries";
import { spacing } from "@/theme/tokens";
import { ActionButton } from "../actions/action-button";

type Props = { service: OwnService };

export function OwnRecordsCard({ service }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Card isFlush title={t("serviceRecords.title")}>
      {service.expenses.map((expense) => (
        <ExpenseRow key={expense.id} expense={expense} />
      ))}
      {service.incidents.map((incident) => (
        <IncidentRow key={incident.id} incident={incident} />
      ))}
      <Row isWrapping style={styles.buttons}>
        <ActionButton service={service} type="add_expense" style={styles.button} />
        <ActionButton service={service} type="add_incident" style={styles.button} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: { padding: spacing.lg },
  button: { flexGrow: 1 },
});
