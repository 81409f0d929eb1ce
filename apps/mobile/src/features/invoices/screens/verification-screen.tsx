import { invoiceEndpoints } from "@traslia/shared/contract/invoice-endpoints";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QueryBoundary } from "@/components/feedback";
import { Button, MetricCard, Notice, Row, Screen, Text } from "@/components/ui";
import { useOpenScreen } from "@/navigation/use-open-screen";
import { useApiQuery } from "@/services/api/queries";
import { useFormatter } from "@/services/i18n/use-formatter";

export function VerificationScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const openScreen = useOpenScreen();
  // Reads every invoice, so it runs on opening and on request, not on each change event.
  const query = useApiQuery(invoiceEndpoints.verify, {}, { gcTime: 0, staleTime: "static" });
  return (
    <Screen title={t("invoices.verification.title")}>
      <QueryBoundary query={query}>
        {({ problem, missingFullNumbers, firstInvalidId, invoiceCount, recordCount }) => (
          <>
            {problem ? (
              <Notice
                tone="error"
                message={t(`invoices.verification.problems.${problem.kind}`, { fullNumber: problem.fullNumber })}
              />
            ) : (
              <Notice tone="success" message={t("invoices.verification.valid")} />
            )}
            {missingFullNumbers.slice(1).map((fullNumber) => (
              <Notice
                key={fullNumber}
                tone="error"
                message={t("invoices.verification.problems.invoice_missing", { fullNumber })}
              />
            ))}
            <Row isWrapping gap="md">
              <MetricCard value={formatNumber(invoiceCount)} label={t("invoices.verification.invoiceCount")} />
              {recordCount > 0 && (
                <MetricCard value={formatNumber(recordCount)} label={t("invoices.verification.recordCount")} />
              )}
            </Row>
            <Text variant="detail">
              {t(problem ? "invoices.verification.advice" : "invoices.verification.explanation")}
            </Text>
            {problem && problem.kind !== "invoice_missing" && (
              <Button
                icon="receipt-outline"
                label={t("invoices.verification.open", { fullNumber: problem.fullNumber })}
                onPress={() => openScreen("Invoice", { id: firstInvalidId! })}
              />
            )}
            <Button
              icon="refresh"
              label={t("invoices.verification.repeat")}
              isLoading={query.isFetching}
              onPress={() => void query.refetch()}
            />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
