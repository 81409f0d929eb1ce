import { vtcEndpoints } from "@traslia/shared/contract/vtc";
import { vtcServiceFieldsSchema, type VtcServiceFields } from "@traslia/shared/contract/vtc-data";
import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import type { Button } from "@/components/ui";
import { mutateApi } from "@/services/api/call-api";
import { requestConfirmation, showToast } from "@/store/feedback-store";
import { useAction } from "./use-action";

/** Reads only the fields that the responses of all roles share. */
const communicateEndpoint = { ...vtcEndpoints.communicate, response: vtcServiceFieldsSchema };

/** The props of the button that communicates `service`, for the office and for its driver. */
export function useVtcButtonProps({
  id,
  vtcStatus,
  vtcFailure,
}: VtcServiceFields & { id: string }): ComponentProps<typeof Button> {
  const { t } = useTranslation();
  const { run, isPending } = useAction(async () => {
    const allowDuplicate = vtcFailure === "unknown_outcome";
    const warning = {
      title: t("vtc.resend.title"),
      message: t("vtc.resend.message"),
      confirmLabel: t("vtc.resend.confirm"),
    };
    if (allowDuplicate && !(await requestConfirmation(warning))) return;
    const service = await mutateApi(communicateEndpoint, { params: { id }, body: { allowDuplicate } });
    const hasFailed = service.vtcFailure !== null && service.vtcFailure !== "not_required";
    showToast(t(hasFailed ? "vtc.notSent" : "vtc.sent"));
  });
  const isRetry = vtcStatus !== "none";
  return {
    icon: isRetry ? "refresh" : "paper-plane-outline",
    label: t(isRetry ? "common.retry" : "vtc.communicate"),
    isLoading: isPending,
    onPress: run,
  };
}
