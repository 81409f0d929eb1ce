import type { Invoice } from "@traslia/shared/contract/invoices";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, Card, Column, joinParts, Notice, Row, Text } from "@/components/ui";
import { useFormatter } from "@/services/i18n/use-formatter";
import { RecordStatusBadge } from "../components/record-status-badge";
import { CorrectRecordDialog } from "./correct-record-dialog";

type Props = { invoice: Invoice };

export function RecordsCard({ invoice }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const [isCorrecting, setCorrecting] = useState(false);
  if (invoice.records.length === 0) return null;
  return (
    <Card icon="shield-checkmark-outline" title="VERI*FACTU">
      {invoice.records.map(({ id, kind, generatedAt, status, receiptCode, errorCode, errorMessage }) => (
        <Column key={id} gap="sm">
          <Row>
            <Column gap="none" isFlexible>
              <Text variant="strong">{t(`verifactu.kinds.${kind}`)}</Text>
              <Text selectable variant="detail">
                {joinParts(formatDateTime(generatedAt), receiptCode && `CSV ${receiptCode}`)}
              </Text>
            </Column>
            <RecordStatusBadge status={status} />
          </Row>
          {errorCode !== null && (
            <Notice
              tone={status === "rejected" ? "error" : "warning"}
              message={t("verifactu.answer", { errorCode, errorMessage })}
            />
          )}
        </Column>
      ))}
      {invoice.needsRecordCorrection && (
        <Button icon="construct-outline" label={t("verifactu.correct")} onPress={() => setCorrecting(true)} />
      )}
      {isCorrecting && <CorrectRecordDialog invoice={invoice} onDismiss={() => setCorrecting(false)} />}
    </Card>
  );
}
