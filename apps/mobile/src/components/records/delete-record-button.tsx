import type { ResourceEndpoints } from "@traslia/shared/contract/core/resource";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAction } from "@/hooks/use-action";
import { hasErrorCode } from "@/services/api/api-error";
import { mutateApi } from "@/services/api/call-api";
import { requestConfirmation, showToast } from "@/store/feedback-store";
import { useScreenFrame } from "@/theme/screen-frame";
import { Button } from "../ui";

type Props = {
  endpoint: ResourceEndpoints["remove"];
  id: string;
  name: string;
  /** Replaces the error message when other records refer to this one. */
  onRecordInUse?: () => Promise<void>;
};

/** Deletes a record after a confirmation, and closes its screen. */
export function DeleteRecordButton({ endpoint, id, name, onRecordInUse }: Props): ReactNode {
  const { t } = useTranslation();
  const { goBack } = useScreenFrame();
  const deletion = useAction(async () => {
    const confirmation = {
      title: t("records.deleteTitle", { name }),
      message: t("records.deleteMessage"),
      confirmLabel: t("common.delete"),
    };
    if (!(await requestConfirmation({ ...confirmation, isDestructive: true }))) return;
    try {
      await mutateApi(endpoint, { params: { id } });
      showToast(t("records.deletedToast", { name }));
      goBack?.();
    } catch (error) {
      if (!hasErrorCode(error, "RECORD_IN_USE") || !onRecordInUse) throw error;
      await onRecordInUse();
    }
  });
  return (
    <Button
      variant="danger"
      icon="trash-outline"
      label={t("common.delete")}
      isLoading={deletion.isPending}
      onPress={deletion.run}
    />
  );
}
