import type { Service } from "@traslia/shared/contract/services";
import { isFinishedState, isPlannedState } from "@traslia/shared/domain/services/service-states";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FieldRow } from "@/components/form";
import { Button } from "@/components/ui";
import { isVtcPending, VtcRunButton } from "@/features/vtc";
import { useOpenScreen } from "@/navigation/use-open-screen";
import { BatchAssignmentDialog } from "./batch-assignment-dialog";
import { BatchCancellationDialog } from "./batch-cancellation-dialog";

type Props = { date: string; services: readonly Service[]; onDone: () => void };

/** Each action applies to the selected services whose state allows it, and shows how many those are. */
export function SelectionActions({ date, services, onDone }: Props): ReactNode {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const [openDialog, setOpenDialog] = useState<"assign" | "cancel">();
  const listIds = (isIncluded: (service: Service) => boolean): string[] =>
    services.filter(isIncluded).map(({ id }) => id);
  const idsByAction = {
    assign: listIds(({ state }) => isPlannedState(state)),
    cancel: listIds(({ state }) => !isFinishedState(state)),
    invoice: listIds(({ state, invoiceId }) => isFinishedState(state) && !invoiceId),
  };
  const unsentIds = listIds(isVtcPending);
  const dialogProps = { onDone, onDismiss: () => setOpenDialog(undefined) };

  function describeAction(action: keyof typeof idsByAction): { label: string; isDisabled: boolean } {
    const { length } = idsByAction[action];
    return { label: `${t(`serviceTools.actions.${action}`)} (${length})`, isDisabled: length === 0 };
  }

  return (
    <>
      <FieldRow>
        <Button
          {...describeAction("assign")}
          variant="primary"
          icon="car-outline"
          onPress={() => setOpenDialog("assign")}
        />
        <Button
          {...describeAction("invoice")}
          icon="receipt-outline"
          onPress={() => openScreen("InvoiceRun", { date, serviceIds: idsByAction.invoice.join() })}
        />
      </FieldRow>
      <FieldRow>
        <VtcRunButton serviceIds={unsentIds} isDisabled={unsentIds.length === 0} />
        <Button
          {...describeAction("cancel")}
          variant="danger"
          icon="close-circle-outline"
          onPress={() => setOpenDialog("cancel")}
        />
      </FieldRow>
      {openDialog === "assign" && <BatchAssignmentDialog {...dialogProps} serviceIds={idsByAction.assign} />}
      {openDialog === "cancel" && <BatchCancellationDialog {...dialogProps} serviceIds={idsByAction.cancel} />}
    </>
  );
}
