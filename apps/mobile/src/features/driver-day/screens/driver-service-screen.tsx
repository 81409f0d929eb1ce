import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "@/components/ui";
import { SharingNotice } from "@/features/location-sharing";
import type { OwnService } from "@/services/outbox/apply-entries";
import { DriverServiceCard } from "../components/driver-service-card";
import { OwnRecordsCard } from "../components/own-records-card";
import { createServiceScreen } from "../create-service-screen";
import { useOwnServices } from "../hooks/use-own-services";
import { OutboxBanner } from "../outbox/outbox-banner";

type Props = { service: OwnService };

export function DriverServiceDetail({ service }: Props): ReactNode {
  const { t } = useTranslation();
  const scheduleQuery = useOwnServices();
  return (
    <Screen title={t("services.service")} subtitle={service.contractNumber}>
      <SharingNotice />
      <OutboxBanner query={scheduleQuery} />
      <DriverServiceCard service={service} />
      <OwnRecordsCard service={service} />
    </Screen>
  );
}

export const DriverServiceScreen = createServiceScreen(DriverServiceDetail);
