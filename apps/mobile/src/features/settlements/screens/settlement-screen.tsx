import { settlementEndpoints } from "@traslia/shared/contract/settlement-endpoints";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QueryBoundary } from "@/components/feedback";
import { ExportButton, OpenFileButton } from "@/components/files";
import { FieldRow } from "@/components/form";
import { Button, Notice, Screen } from "@/components/ui";
import { useApiQuery } from "@/services/api/queries";
import { useFormatter } from "@/services/i18n/use-formatter";
import { useLanguage } from "@/services/i18n/use-language";
import { PaymentDialog } from "../components/payment-dialog";
import { SettlementStatement } from "../components/settlement-statement";
import { VoidDialog } from "../components/void-dialog";
import { useCanSettle } from "../hooks/use-can-settle";

type Props = { id: string };

export function SettlementScreen({ id }: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatDate } = useFormatter();
  const canSettle = useCanSettle();
  const [openDialog, setOpenDialog] = useState<"payment" | "void">();
  const params = { id };
  const query = useApiQuery(settlementEndpoints.get, { params });
  const fileRequest = { params, query: { language } };
  const dialogProps = { params, onDismiss: () => setOpenDialog(undefined) };

  return (
    <Screen
      hasOwnScroll
      title={t("settlements.settlement")}
      subtitle={query.data?.number}
      actions={
        query.data && (
          <>
            <ExportButton endpoint={settlementEndpoints.exportItems} request={fileRequest} />
            <OpenFileButton endpoint={settlementEndpoints.getPdf} request={fileRequest} label="PDF" />
          </>
        )
      }
    >
      <QueryBoundary query={query}>
        {(settlement) => (
          <SettlementStatement statement={settlement}>
            {settlement.paidDate !== null && (
              <Notice tone="success" message={t("settlements.paidNotice", { date: formatDate(settlement.paidDate) })} />
            )}
            {settlement.voidReason !== null && (
              <Notice tone="neutral" message={t("settlements.voidedNotice", { reason: settlement.voidReason })} />
            )}
            {canSettle && settlement.state === "issued" && (
              <FieldRow>
                <Button variant="danger" label={t("settlements.void")} onPress={() => setOpenDialog("void")} />
                <Button variant="primary" label={t("settlements.markPaid")} onPress={() => setOpenDialog("payment")} />
              </FieldRow>
            )}
          </SettlementStatement>
        )}
      </QueryBoundary>
      {openDialog === "payment" && <PaymentDialog {...dialogProps} />}
      {openDialog === "void" && <VoidDialog {...dialogProps} />}
    </Screen>
  );
}
