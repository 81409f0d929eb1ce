import { planEndpoints } from "@traslia/shared/contract/plans";
import { t } from "i18next";
import { mutateApi } from "@/services/api/call-api";
import { showToast } from "@/store/feedback-store";

export async function undoPlan(id: string): Promise<void> {
  const { skippedCount } = await mutateApi(planEndpoints.undo, { params: { id } });
  showToast(skippedCount > 0 ? t("planner.partlyUndone", { count: skippedCount }) : t("planner.undone"));
}
