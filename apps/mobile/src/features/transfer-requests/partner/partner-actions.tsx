import { transferRequestEndpoints } from "@traslia/shared/contract/transfer-request-endpoints";
import type { TransferRequest } from "@traslia/shared/contract/transfer-requests";
import { isAmendable } from "@traslia/shared/domain/transfer-requests/request-states";
import { randomUUID } from "expo-crypto";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FieldRow } from "@/components/form";
import { Button } from "@/components/ui";
import { VoucherButton } from "@/features/vouchers";
import { useAction } from "@/hooks/use-action";
import { useOpenScreen } from "@/navigation/use-open-screen";
import { mutateApi } from "@/services/api/call-api";
import { requestConfirmation } from "@/store/feedback-store";
import { ReasonDialog } from "../components/reason-dialog";

type Props = { request: TransferRequest };

export function PartnerActions({ request }: Props): ReactNode {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const [isCancelling, setCancelling] = useState(false);
  const { id, state, serviceId, amendment } = request;
  const openEditor = (): void => openScreen("RequestEditor", { id });

  const withdrawal = useAction(async () => {
    const confirmation = { ...t("requests.withdrawal", { returnObjects: true }), isDestructive: true };
    if (!amendment && !(await requestConfirmation(confirmation))) return;
    const endpoint = transferRequestEndpoints[amendment ? "withdrawAmendment" : "withdraw"];
    await mutateApi(endpoint, { params: { id }, body: { id: randomUUID() } });
  });
  const withdrawButton = (
    <Button
      label={t(`requests.withdraw.${amendment?.kind ?? "request"}`)}
      isLoading={withdrawal.isPending}
      onPress={withdrawal.run}
    />
  );

  if (state === "pending") {
    return (
      <FieldRow>
        <Button icon="create-outline" label={t("common.edit")} onPress={openEditor} />
        {withdrawButton}
      </FieldRow>
    );
  }
  if (!serviceId || !isAmendable(request)) return null;
  return (
    <>
      <VoucherButton variant="primary" serviceId={serviceId} />
      <FieldRow minFieldWidth={170}>
        {amendment ? withdrawButton : <Button label={t("requests.askChange")} onPress={openEditor} />}
        {amendment?.kind !== "cancellation" && (
          <Button
            variant="danger"
            label={t("requests.requestCancellation.title")}
            onPress={() => setCancelling(true)}
          />
        )}
      </FieldRow>
      {isCancelling && (
        <ReasonDialog action="requestCancellation" request={request} onDismiss={() => setCancelling(false)} />
      )}
    </>
  );
}
