import { settlementEndpoints } from "@traslia/shared/contract/settlement-endpoints";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QueryBoundary } from "@/components/feedback";
import { SubmitSection, useSubmission } from "@/components/form";
import { Notice, Screen } from "@/components/ui";
import { useOpenScreen } from "@/navigation/use-open-screen";
import { mutateApi } from "@/services/api/call-api";
import { useApiQuery } from "@/services/api/queries";
import { SettlementStatement } from "../components/settlement-statement";
import { useSettlementScope, type ScopeParams } from "../hooks/use-settlement-scope";

type Props = ScopeParams & { partyId: string };

export function SettlementPreviewScreen({ partyId, ...params }: Props): ReactNode {
  const { t } = useTranslation();
  const replaceScreen = useOpenScreen("replace");
  const scope = { ...useSettlementScope(params), partyId };
  const query = useApiQuery(settlementEndpoints.preview, { query: scope });
  const form = useSubmission(
    (id) => mutateApi(settlementEndpoints.issue, { body: { ...scope, id, expectedTotal: query.data?.total } }),
    ({ id }) => replaceScreen("Settlement", { id }),
  );
  const hasItems = Boolean(query.data?.items.length);

  return (
    <Screen
      hasOwnScroll
      title={t("settlements.preview")}
      footer={hasItems && <SubmitSection form={form} submitLabel={t("settlements.issue", { count: 1 })} />}
    >
      <QueryBoundary query={query}>
        {(preview) => (
          <SettlementStatement statement={preview}>
            {!hasItems && <Notice tone="neutral" message={t("errors.NOTHING_TO_SETTLE")} />}
            {preview.unpricedServiceCount > 0 && (
              <Notice
                tone="warning"
                message={`${t("settlements.unpricedCount", { count: preview.unpricedServiceCount })}. ${t("settlements.unpricedHint")}`}
              />
            )}
          </SettlementStatement>
        )}
      </QueryBoundary>
    </Screen>
  );
}
