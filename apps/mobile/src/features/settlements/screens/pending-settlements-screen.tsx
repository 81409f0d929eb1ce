import { useIsFocused } from "@react-navigation/native";
import { settlementEndpoints } from "@traslia/shared/contract/settlement-endpoints";
import { PARTY_TYPES } from "@traslia/shared/contract/settlements";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QueryBoundary } from "@/components/feedback";
import { SubmitSection, useSubmission } from "@/components/form";
import { PeriodControl } from "@/components/period";
import { EmptyState, Screen, SegmentedControl, StatusBadge, Text } from "@/components/ui";
import { DataList } from "@/components/ui/data-list";
import { useOpenScreen } from "@/navigation/use-open-screen";
import { useSetParams } from "@/navigation/use-set-params";
import { mutateApi } from "@/services/api/call-api";
import { useApiQuery } from "@/services/api/queries";
import { useFormatter } from "@/services/i18n/use-formatter";
import { showToast } from "@/store/feedback-store";
import { useSettlementScope, type ScopeParams } from "../hooks/use-settlement-scope";

export function PendingSettlementsScreen(params: ScopeParams): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatter();
  const openScreen = useOpenScreen();
  const setParams = useSetParams<ScopeParams>();
  const scope = useSettlementScope(params);
  // Too costly to follow every service change, so it refetches whenever the screen regains focus.
  const query = useApiQuery(
    settlementEndpoints.listPending,
    { query: scope },
    { staleTime: 0, enabled: useIsFocused() },
  );
  const form = useSubmission(
    (id) => mutateApi(settlementEndpoints.issueAll, { body: { ...scope, id, expectedTotal: query.data?.total } }),
    ({ items }) => {
      showToast(t("settlements.issuedToast", { count: items.length }));
      openScreen("Settlements");
    },
  );
  const count = query.data?.items.length ?? 0;

  return (
    <Screen
      hasOwnScroll
      title={t("settlements.settlePeriod")}
      footer={count > 0 && <SubmitSection form={form} submitLabel={t("settlements.issue", { count })} />}
    >
      <SegmentedControl
        label={t("settlements.partyType")}
        options={PARTY_TYPES.map((value) => ({ value, label: t(`settlements.partyTypes.${value}`) }))}
        value={scope.partyType}
        onChange={(partyType) => setParams({ partyType })}
      />
      <PeriodControl period={scope} onChange={setParams} />
      <QueryBoundary query={query}>
        {({ items }) => (
          <DataList
            items={items.map((item) => ({ ...item, id: item.partyId }))}
            emptyState={
              <EmptyState
                icon="checkmark-done-outline"
                title={t("settlements.allSettled")}
                message={t("settlements.allSettledMessage")}
              />
            }
            onPressItem={({ partyId }) => openScreen("SettlementPreview", { ...scope, partyId })}
            getCardContent={({ partyName, total, unpricedServiceCount }) => ({
              title: partyName,
              subtitle: t(`settlements.balances.office.${total < 0 ? "receivable" : "payable"}`),
              accessory: (
                <>
                  <Text variant="strong">{formatAmount(total)}</Text>
                  {unpricedServiceCount > 0 && (
                    <StatusBadge
                      tone="warning"
                      label={t("settlements.unpricedCount", { count: unpricedServiceCount })}
                    />
                  )}
                </>
              ),
            })}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
