import { vtcEndpoints, type VtcRun } from "@traslia/shared/contract/vtc";
import { randomUUID } from "expo-crypto";
import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { OperationProgress } from "@/components/operation-progress";
import { Button, Dialog } from "@/components/ui";
import { useAction } from "@/hooks/use-action";
import { useOperation } from "@/hooks/use-operation";
import { showToast } from "@/store/feedback-store";

type Props = Pick<VtcRun, "date" | "serviceIds"> & Pick<ComponentProps<typeof Button>, "variant" | "isDisabled">;

/** Communicates the pending services of `date`, or those among `serviceIds`, and shows the progress. */
export function VtcRunButton({ date, serviceIds, ...buttonProps }: Props): ReactNode {
  const { t } = useTranslation();
  const operation = useOperation(vtcEndpoints.run);
  const { run, isPending } = useAction(async () => {
    const result = await operation.run({ body: { id: randomUUID(), date, serviceIds } });
    if (!result) return;
    if (result.failedCount > 0) showToast(t("vtc.day.resultWithFailures", result));
    else showToast(result.sentCount > 0 ? t("vtc.day.result", result) : t("vtc.day.nothingPending"));
  });
  return (
    <>
      <Button
        {...buttonProps}
        icon="paper-plane-outline"
        label={serviceIds ? `${t("vtc.day.runSelection")} (${serviceIds.length})` : t("vtc.day.run")}
        isLoading={isPending}
        onPress={run}
      />
      {operation.progress !== null && (
        <Dialog title={t("vtc.title")} onDismiss={operation.cancel}>
          <OperationProgress operation={operation} label={t("vtc.day.progress")} />
        </Dialog>
      )}
    </>
  );
}
