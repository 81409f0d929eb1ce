import type { Service } from "@traslia/shared/contract/services";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui";
import { usePermission } from "@/hooks/use-permission";
import { useOpenScreen } from "@/navigation/use-open-screen";
import type { VtcFix } from "../vtc-problems";

type Props = { service: Service; fix: VtcFix };

export function VtcFixButton({ service: { id, vehicleId, agencyId }, fix }: Props): ReactNode {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const isAdmin = usePermission("company:manage");
  const openForm = {
    data: () => openScreen("VtcData", { id }),
    service: () => openScreen("ServiceEditor", { id }),
    vehicle: vehicleId !== null && (() => openScreen("Vehicle", { id: vehicleId })),
    agency: agencyId !== null && (() => openScreen("Agency", { id: agencyId })),
    company: isAdmin && (() => openScreen("CompanySettings")),
    settings: isAdmin && (() => openScreen("VtcSettings")),
    certificate: isAdmin && (() => openScreen("Certificate")),
  }[fix];
  return openForm && <Button icon="create-outline" label={t(`vtc.fixes.${fix}`)} onPress={openForm} />;
}
