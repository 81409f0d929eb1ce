import type { TransferRequest } from "@traslia/shared/contract/transfer-requests";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui";
import { useOpenScreen } from "@/navigation/use-open-screen";
import { DecisionButtons } from "./decision-buttons";

type Props = { request: TransferRequest };

export function OfficeActions({ request }: Props): ReactNode {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const { state, amendment, serviceId } = request;
  return (
    <>
      {(state === "pending" || amendment) && <DecisionButtons key={amendment?.kind ?? state} request={request} />}
      {serviceId !== null && (
        <Button
          variant={amendment ? undefined : "primary"}
          icon="calendar-outline"
          label={t("quotes.openService")}
          onPress={() => openScreen("Service", { id: serviceId })}
        />
      )}
    </>
  );
}
