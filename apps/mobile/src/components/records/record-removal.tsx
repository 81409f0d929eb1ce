import type { ResourceEndpoints } from "@traslia/shared/contract/core/resource";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAction } from "@/hooks/use-action";
import { mutateApi } from "@/services/api/call-api";
import { requestConfirmation, showToast } from "@/store/feedback-store";
import { useScreenFrame } from "@/theme/screen-frame";
import { FieldRow } from "../form";
import { Button } from "../ui";
import { DeleteRecordButton } from "./delete-record-button";

type Props = {
  endpoints: Pick<ResourceEndpoints, "update" | "remove">;
  record: { id: string; active: boolean };
  name: string;
};

/** Archive, restore and delete. A refused deletion offers to archive instead. */
export function RecordRemoval({ endpoints, record, name }: Props): ReactNode {
  const { t } = useTranslation();
  const { goBack } = useScreenFrame();
  const params = { id: record.id };

  async function setActive(active: boolean): Promise<void> {
    await mutateApi(endpoints.update, { params, body: { active } });
    showToast(t(active ? "records.restoredToast" : "records.archivedToast", { name }));
    goBack?.();
  }

  async function offerArchival(): Promise<void> {
    const offer = {
      title: t("records.inUseTitle"),
      message: t("records.inUseMessage", { name }),
      confirmLabel: t("records.archive"),
    };
    if (await requestConfirmation(offer)) await setActive(false);
  }

  const archival = useAction(setActive);
  return (
    <FieldRow>
      <Button
        icon="archive-outline"
        label={t(record.active ? "records.archive" : "records.restore")}
        isLoading={archival.isPending}
        onPress={() => archival.run(!record.active)}
      />
      <DeleteRecordButton
        endpoint={endpoints.remove}
        id={record.id}
        name={name}
        onRecordInUse={record.active ? offerArchival : undefined}
      />
    </FieldRow>
  );
}
