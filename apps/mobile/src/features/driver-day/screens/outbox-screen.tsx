import { useQuery } from "@tanstack/react-query";
import { indexById } from "@traslia/shared/domain/collections";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, EmptyState, Screen, Text } from "@/components/ui";
import { CardList } from "@/components/ui/card-list";
import { useAction } from "@/hooks/use-action";
import { useOutboxStore } from "@/services/outbox/outbox-store";
import { getScheduleQueryOptions } from "@/services/outbox/schedule-query";
import { sendOutbox } from "@/services/outbox/send-outbox";
import { EntryCard } from "../outbox/entry-card";

export function OutboxScreen(): ReactNode {
  const { t } = useTranslation();
  const entries = useOutboxStore((state) => state.entries);
  const servicesById = indexById(useQuery(getScheduleQueryOptions()).data?.services ?? []);
  const sending = useAction(sendOutbox);

  if (entries.length === 0) {
    return (
      <Screen title={t("outbox.title")}>
        <EmptyState icon="cloud-done-outline" title={t("outbox.emptyTitle")} message={t("outbox.emptyMessage")} />
      </Screen>
    );
  }
  return (
    <Screen
      hasOwnScroll
      title={t("outbox.title")}
      footer={
        <Button
          icon="cloud-upload-outline"
          label={t("outbox.sendNow")}
          isLoading={sending.isPending}
          onPress={sending.run}
        />
      }
    >
      <Text variant="detail">{t("outbox.explanation")}</Text>
      <CardList
        items={entries.map((entry) => ({ id: String(entry.sequenceNumber), entry }))}
        renderCard={({ id, entry }) => <EntryCard key={id} entry={entry} service={servicesById.get(entry.serviceId)} />}
      />
    </Screen>
  );
}
