import { actionReviewEndpoints } from "@traslia/shared/contract/action-reviews";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, Row } from "@/components/ui";
import { useAction } from "@/hooks/use-action";
import { mutateApi } from "@/services/api/call-api";
import { requestConfirmation, showToast } from "@/store/feedback-store";

type Props = { actionReviewIds: string[]; canApply: boolean };

export function ReviewButtons({ actionReviewIds, canApply }: Props): ReactNode {
  const { t } = useTranslation();

  const confirmDismissal = (): Promise<boolean> =>
    requestConfirmation({
      title: t("actionReviews.dismissTitle"),
      message: t("actionReviews.dismissMessage"),
      confirmLabel: t("actionReviews.dismiss"),
      isDestructive: true,
    });
  const { run, isPending } = useAction(async (resolution: "apply" | "dismiss") => {
    if (resolution === "dismiss" && !(await confirmDismissal())) return;
    await mutateApi(actionReviewEndpoints[resolution], { body: { actionReviewIds } });
    showToast(t(`services.historyActions.${resolution}_review`));
  });

  return (
    <Row isWrapping>
      {canApply && (
        <Button
          variant="primary"
          icon="checkmark"
          label={t("actionReviews.apply")}
          isDisabled={isPending}
          onPress={() => run("apply")}
        />
      )}
      <Button label={t("actionReviews.dismiss")} isDisabled={isPending} onPress={() => run("dismiss")} />
    </Row>
  );
}
