import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui";
import { useOpenScreen } from "@/navigation/use-open-screen";
import { hasVtcCommunication } from "../vtc-predicates";
import { VtcStatusCard, type VtcCardProps } from "./vtc-status-card";

/** For a service's detail and editor. Renders nothing for an exempt service. */
export function VtcCard(props: VtcCardProps): ReactNode {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const { service } = props;
  if (!hasVtcCommunication(service)) return null;
  return (
    <VtcStatusCard {...props}>
      <Button
        icon="reader-outline"
        label={t("vtc.open")}
        onPress={() => openScreen("ServiceVtc", { id: service.id })}
      />
    </VtcStatusCard>
  );
}
