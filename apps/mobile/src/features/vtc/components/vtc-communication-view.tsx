import type { Service } from "@traslia/shared/contract/services";
import type { VtcCommunication } from "@traslia/shared/contract/vtc";
import { isFinishedState } from "@traslia/shared/domain/services/service-states";
import { VTC_TIME_ZONE } from "@traslia/shared/domain/vtc/register-values";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, Card, DetailRow, Notice, Text } from "@/components/ui";
import { useOpenScreen } from "@/navigation/use-open-screen";
import { useFormatter } from "@/services/i18n/use-formatter";
import { ManualReferenceCard } from "./manual-reference-card";
import { VtcAttemptItem } from "./vtc-attempt-item";
import { VtcFixButton } from "./vtc-fix-button";
import { VtcStatusCard } from "./vtc-status-card";
import { VtcValueRows } from "./vtc-value-rows";

type Props = { service: Service; communication: VtcCommunication };

export function VtcCommunicationView({ service, communication }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime, timeZone } = useFormatter();
  const openScreen = useOpenScreen();
  const { id, state } = service;
  const { data, registration, setupFailure, mayHaveDuplicate, nextAttemptAt, attempts } = communication;
  const isUnsent = service.isVtcRequired && service.vtcStatus !== "sent" && state !== "cancelled";

  return (
    <>
      <VtcStatusCard service={service}>
        {mayHaveDuplicate && <Notice tone="warning" message={t("vtc.duplicate")} />}
        {isUnsent && setupFailure && !service.vtcFailure && (
          <Notice tone="neutral" message={t(`vtc.failures.${setupFailure}`)} />
        )}
        {registration?.isManual && <Text variant="detail">{t("vtc.manual.notice")}</Text>}
        {nextAttemptAt !== null && !setupFailure && (
          <Text variant="detail">{t("vtc.nextAttempt", { time: formatDateTime(nextAttemptAt) })}</Text>
        )}
      </VtcStatusCard>
      {timeZone !== VTC_TIME_ZONE && <Notice tone="neutral" message={t("vtc.values.timeZoneHint")} />}
      {isUnsent && (
        <Card isFlush title={t("vtc.values.pending")} icon="list-outline">
          <VtcValueRows isCopyable data={data} />
        </Card>
      )}
      {isUnsent && state !== "draft" && service.vtcMissingFields.length === 0 && (
        <ManualReferenceCard service={service} />
      )}
      {registration && (
        <Card isFlush title={t("vtc.values.registered")} icon="document-text-outline">
          <DetailRow label={t("vtc.reference")} value={registration.reference} />
          <VtcValueRows data={registration.data} />
        </Card>
      )}
      {!isFinishedState(state) && (
        <>
          <Button icon="location-outline" label={t("vtc.data.edit")} onPress={() => openScreen("VtcData", { id })} />
          <VtcFixButton service={service} fix="service" />
        </>
      )}
      {attempts.length > 0 && (
        <Card title={t("vtc.attempts.title")} icon="swap-vertical-outline">
          {attempts.map((attempt) => (
            <VtcAttemptItem key={attempt.id} attempt={attempt} />
          ))}
        </Card>
      )}
    </>
  );
}
