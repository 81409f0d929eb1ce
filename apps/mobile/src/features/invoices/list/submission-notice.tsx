import { verifactuEndpoints } from "@traslia/shared/contract/verifactu";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, Notice } from "@/components/ui";
import { useAction } from "@/hooks/use-action";
import { mutateApi } from "@/services/api/call-api";
import { useApiQuery } from "@/services/api/queries";

/** The count of unsent VERI*FACTU records, which Orden HAC/1177/2024 art. 16.4 requires until it is zero. */
export function SubmissionNotice(): ReactNode {
  const { t } = useTranslation();
  const { data: status } = useApiQuery(verifactuEndpoints.getStatus, {});
  const retry = useAction(() => mutateApi(verifactuEndpoints.retry, {}));
  if (!status?.pendingCount) return null;

  const { pendingCount: count, failure, failureMessage } = status;
  const message = t("verifactu.pending", { count });
  if (!failure) return <Notice tone="neutral" icon="time-outline" message={message} />;
  return (
    <Notice
      tone="warning"
      message={`${message} ${t(`verifactu.failures.${failure}`, { failureMessage })}`}
      action={<Button variant="plain" label={t("common.retry")} isLoading={retry.isPending} onPress={retry.run} />}
    />
  );
}
