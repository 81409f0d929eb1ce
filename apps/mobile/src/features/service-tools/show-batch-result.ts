import type { BatchResult } from "@traslia/shared/contract/service-batches";
import { t } from "i18next";
import { joinParts } from "@/components/ui";
import { showToast } from "@/store/feedback-store";

export function showBatchResult({ serviceCount, warningCount }: BatchResult): void {
  showToast(
    joinParts(
      t("serviceTools.changedCount", { count: serviceCount }),
      warningCount > 0 && t("serviceTools.warningCount", { total: warningCount }),
    ),
  );
}
