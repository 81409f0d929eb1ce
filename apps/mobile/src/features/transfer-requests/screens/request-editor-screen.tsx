import { transferRequestEndpoints } from "@traslia/shared/contract/transfer-request-endpoints";
import type { TransferRequest } from "@traslia/shared/contract/transfer-requests";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FormScreen, useRecordForm } from "@/components/form";
import { createRecordScreen } from "@/components/records";
import { Notice } from "@/components/ui";
import { showToast } from "@/store/feedback-store";
import { useScreenFrame } from "@/theme/screen-frame";
import { RequestFields } from "../form/request-fields";

const { get, create, update, requestChange } = transferRequestEndpoints;

type Props = { record: TransferRequest | undefined };

/** Edits a pending request. The same form asks for a change once the request is accepted. */
function RequestEditor({ record }: Props): ReactNode {
  const { t } = useTranslation();
  const { goBack } = useScreenFrame();
  const isAccepted = record?.state === "accepted";
  const form = useRecordForm({
    endpoints: { get, create, update: isAccepted ? requestChange : update },
    schema: create.body,
    record,
    onSuccess() {
      showToast(t(isAccepted ? "requests.changeSentToast" : "common.saved"));
      goBack?.();
    },
  });
  return (
    <FormScreen
      form={form}
      title={t(isAccepted ? "requests.askChange" : "requests.edit")}
      subtitle={record?.passengerName}
      submitLabel={t(isAccepted ? "requests.sendChange" : "common.save")}
    >
      {isAccepted && <Notice tone="neutral" message={t("requests.changeNotice")} />}
      <RequestFields form={form} />
    </FormScreen>
  );
}

export const RequestEditorScreen = createRecordScreen(get, RequestEditor);
