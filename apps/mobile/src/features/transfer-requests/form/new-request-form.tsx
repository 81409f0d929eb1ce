import { transferRequestEndpoints } from "@traslia/shared/contract/transfer-request-endpoints";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FormScreen, useRecordForm } from "@/components/form";
import { useOpenScreen } from "@/navigation/use-open-screen";
import { showToast } from "@/store/feedback-store";
import { useSessionUser } from "@/store/session-store";
import { useRequestDraft } from "./request-draft";
import { RequestFields } from "./request-fields";
import { ReturnFields } from "./return-fields";

type Props = { onSent: (requestId: string) => void };

export function NewRequestForm({ onSent }: Props): ReactNode {
  const { t } = useTranslation();
  const { company } = useSessionUser();
  const openScreen = useOpenScreen();
  const form = useRecordForm({
    endpoints: transferRequestEndpoints,
    schema: transferRequestEndpoints.create.body,
    record: undefined,
    defaultValues: { passengerCount: 1 },
    onSuccess({ id, returnRequestId }) {
      showToast(t(returnRequestId ? "requests.sentWithReturnToast" : "requests.sentToast"));
      onSent(id);
      openScreen("Request", { id });
    },
  });
  useRequestDraft(form);

  return (
    <FormScreen form={form} title={t("requests.new")} subtitle={company.name} submitLabel={t("requests.send")}>
      <RequestFields form={form}>
        <ReturnFields form={form} />
      </RequestFields>
    </FormScreen>
  );
}
