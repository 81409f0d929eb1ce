import type { LocalFile } from "@traslia/shared/contract/core/binary";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, Card, Column, joinParts, Notice, Row, StatusBadge, Text } from "@/components/ui";
import { useActionDescription } from "@/features/service-records";
import { useAction } from "@/hooks/use-action";
import { useServiceLabels } from "@/hooks/use-service-labels";
import { ApiError } from "@/services/api/api-error";
import { describeFirstCause } from "@/services/i18n/describe-error";
import { useFormatter } from "@/services/i18n/use-formatter";
import type { LocalService } from "@/services/outbox/local-schedule";
import { discardEntry } from "@/services/outbox/edit-outbox";
import { findPhoto } from "@/services/outbox/outbox-photos";
import type { OutboxEntry } from "@/services/outbox/outbox-store";
import { requestConfirmation } from "@/store/feedback-store";
import { EntryDialog } from "./entry-dialog";

type Props = { entry: OutboxEntry; service: LocalService | undefined };

export function EntryCard({ entry, service }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { describeTrip } = useServiceLabels();
  const describeAction = useActionDescription();
  const [dialog, setDialog] = useState<{ photo: LocalFile | null }>();
  const { action, rejection } = entry;

  const correction = useAction(async () => setDialog({ photo: await findPhoto(action) }));
  const discarding = useAction(async () => {
    const confirmation = { title: t("outbox.discardTitle"), message: t("outbox.discardMessage"), isDestructive: true };
    if (await requestConfirmation({ ...confirmation, confirmLabel: t("common.discard") })) await discardEntry(entry);
  });

  return (
    <Card>
      <Row>
        <Column gap="none" isFlexible>
          <Text variant="strong" numberOfLines={3}>
            {describeAction(action)}
          </Text>
          <Text variant="detail">
            {joinParts(formatDate(service?.start ?? action.occurredAt, "dayMonth"), service && describeTrip(service))}
          </Text>
        </Column>
        {!rejection && <StatusBadge tone="neutral" icon="time-outline" label={t("outbox.pending")} />}
      </Row>
      {rejection && (
        <>
          <Notice
            tone="error"
            message={describeFirstCause(new ApiError(rejection.code, "Stored rejection", rejection))}
          />
          <Row isWrapping>
            <Button
              variant="primary"
              icon="create-outline"
              label={t("serviceRecords.correct")}
              onPress={correction.run}
            />
            <Button label={t("common.discard")} onPress={discarding.run} />
          </Row>
        </>
      )}
      {dialog && (
        <EntryDialog entry={entry} service={service} photo={dialog.photo} onDismiss={() => setDialog(undefined)} />
      )}
    </Card>
  );
}
