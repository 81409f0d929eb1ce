import { privacyEndpoints, type PassengerIdentity, type PassengerSummary } from "@traslia/shared/contract/privacy";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { NoResults } from "@/components/feedback";
import { OpenFileButton } from "@/components/files";
import { FieldRow } from "@/components/form";
import { Button, Card, ListRow, Notice, StatusBadge, Text } from "@/components/ui";
import { useAction } from "@/hooks/use-action";
import { useOpenScreen } from "@/navigation/use-open-screen";
import { mutateApi } from "@/services/api/call-api";
import { useFormatter } from "@/services/i18n/use-formatter";
import { requestConfirmation, showToast } from "@/store/feedback-store";

const MAX_ROW_COUNT = 30;

type Props = { identity: PassengerIdentity; summary: PassengerSummary; onErased: () => void };

export function PassengerRecords({ identity, summary: { services, otherRecordCount }, onErased }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDateTime } = useFormatter();
  const openScreen = useOpenScreen();
  const erasure = useAction(async () => {
    const warning = {
      title: t("privacy.eraseTitle", { name: identity.name }),
      message: t("privacy.passenger.eraseMessage"),
    };
    if (!(await requestConfirmation({ ...warning, confirmLabel: t("privacy.confirmErasure"), isDestructive: true })))
      return;
    await mutateApi(privacyEndpoints.erasePassenger, { body: identity });
    showToast(t("privacy.erased"));
    onErased();
  });
  if (services.length + otherRecordCount === 0) return <NoResults message={t("privacy.passenger.notFound")} />;

  const openServices = services.filter(({ isOpen }) => isOpen);
  const retainedUntil = services.find((service) => service.retainedUntil)?.retainedUntil;
  const listedServices = [...new Set([...openServices, ...services])].slice(0, MAX_ROW_COUNT);
  return (
    <>
      <Card title={identity.name} icon="person-outline">
        <Text>{t("privacy.passenger.counts", { serviceCount: services.length, otherRecordCount })}</Text>
        {openServices.length > 0 && <Notice tone="warning" message={t("errors.ERASURE_BLOCKED")} />}
        {retainedUntil && (
          <Text variant="detail">{t("privacy.passenger.retainedUntil", { date: formatDate(retainedUntil) })}</Text>
        )}
        <FieldRow minFieldWidth={200}>
          <OpenFileButton
            endpoint={privacyEndpoints.exportPassenger}
            request={{ body: identity }}
            icon="download-outline"
            label={t("privacy.exportData")}
          />
          <Button
            variant="danger"
            icon="trash-outline"
            label={t("privacy.eraseData")}
            isLoading={erasure.isPending}
            onPress={erasure.run}
          />
        </FieldRow>
      </Card>
      {services.length > 0 && (
        <Card isFlush title={t("privacy.passenger.latestServices")} icon="car-outline">
          {listedServices.map(({ id, start, pickup, dropoff, isOpen }) => (
            <ListRow
              key={id}
              title={formatDateTime(start)}
              subtitle={`${pickup} → ${dropoff}`}
              accessory={isOpen && <StatusBadge tone="warning" label={t("privacy.passenger.open")} />}
              onPress={() => openScreen("Service", { id })}
            />
          ))}
        </Card>
      )}
    </>
  );
}
