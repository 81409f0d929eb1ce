import type { VtcAttempt } from "@traslia/shared/contract/vtc";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, Card, Column, Dialog, joinParts, Row, StatusBadge, Text } from "@/components/ui";
import { useFormatter } from "@/services/i18n/use-formatter";
import { VtcValueRows } from "./vtc-value-rows";

const TONE_BY_RESULT = { pending: "neutral", accepted: "success", failed: "error" } as const;

type Props = { attempt: VtcAttempt };

export function VtcAttemptItem({ attempt }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const [isDataVisible, setDataVisible] = useState(false);
  const { at, userName, failure, resultCode, errorId, reference, data } = attempt;
  const title = t(`vtc.attempts.operations.${attempt.operation}`);
  const finalResult = failure ? "failed" : "accepted";
  const result = attempt.isPending ? "pending" : finalResult;
  const details = [
    joinParts(formatDateTime(at), userName ?? t("services.automaticChange")),
    reference && `${t("vtc.reference")} ${reference}`,
    failure && t(`vtc.failures.${failure}`),
    joinParts(
      resultCode && t("vtc.attempts.resultCode", { code: resultCode }),
      errorId && t("vtc.attempts.errorId", { id: errorId }),
    ),
  ];

  return (
    <Row>
      <Column gap="xs" isFlexible>
        <Row>
          <Text variant="strong">{title}</Text>
          <StatusBadge tone={TONE_BY_RESULT[result]} label={t(`vtc.attempts.${result}`)} />
        </Row>
        <Text selectable variant="detail">
          {details.filter(Boolean).join("\n")}
        </Text>
      </Column>
      {data && (
        <Button
          isIconOnly
          variant="plain"
          icon="eye-outline"
          label={t("vtc.attempts.showData")}
          onPress={() => setDataVisible(true)}
        />
      )}
      {data && isDataVisible && (
        <Dialog title={joinParts(title, formatDateTime(at))} onDismiss={() => setDataVisible(false)}>
          <Card isFlush>
            <VtcValueRows data={data} />
          </Card>
        </Dialog>
      )}
    </Row>
  );
}
