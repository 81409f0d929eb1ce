import { idField } from "@traslia/shared/contract/core/fields";
import { settlementEndpoints } from "@traslia/shared/contract/settlement-endpoints";
import { PARTY_TYPES, SETTLEMENT_STATES } from "@traslia/shared/contract/settlements";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { NoResults } from "@/components/feedback";
import { ExportButton } from "@/components/files";
import { FieldRow, Select } from "@/components/form";
import { Button, EmptyState, Screen } from "@/components/ui";
import { useOpenScreen } from "@/navigation/use-open-screen";
import { useSetParams } from "@/navigation/use-set-params";
import { useScreenFrame } from "@/theme/screen-frame";
import { PartyFilter } from "../components/party-filter";
import { SettlementFigures } from "../components/settlement-figures";
import { SettlementList } from "../components/settlement-list";
import { useCanSettle } from "../hooks/use-can-settle";

type Props = { party?: string; filter?: string };

export function SettlementsScreen(params: Props): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useScreenFrame();
  const canSettle = useCanSettle();
  const openScreen = useOpenScreen();
  const setParams = useSetParams<Props>();
  const filter = {
    partyType: PARTY_TYPES.find((type) => type === params.party),
    partyId: idField.safeParse(params.party).data,
    state: SETTLEMENT_STATES.find((state) => state === params.filter),
  };
  const stateOptions = [
    { value: undefined, label: t("settlements.allStates") },
    ...SETTLEMENT_STATES.map((value) => ({ value, label: t(`settlements.states.${value}`) })),
  ];
  const officeButtons = canSettle && [
    <Button
      key="commissions"
      icon="business-outline"
      label={t("settlements.commissions")}
      onPress={() => openScreen("Commissions")}
    />,
    <Button
      key="settle"
      variant="primary"
      icon="add"
      label={t("settlements.settle")}
      onPress={() => openScreen("PendingSettlements")}
    />,
  ];
  const emptyState = Object.values(filter).some(Boolean) ? (
    <NoResults message={t("settlements.noMatches")} />
  ) : (
    <EmptyState
      icon="wallet-outline"
      title={t("settlements.emptyTitle")}
      message={t(canSettle ? "settlements.emptyMessage" : "settlements.emptyOwnMessage")}
      action={
        canSettle && <Button label={t("settlements.settlePeriod")} onPress={() => openScreen("PendingSettlements")} />
      }
    />
  );

  return (
    <Screen
      hasOwnScroll
      title={t("settlements.title")}
      actions={
        <>
          <ExportButton endpoint={settlementEndpoints.exportList} request={{ query: filter }} />
          {isWide && officeButtons}
        </>
      }
    >
      <SettlementFigures />
      {!isWide && officeButtons && <FieldRow>{officeButtons}</FieldRow>}
      {canSettle && (
        <FieldRow>
          <PartyFilter value={filter.partyType ?? filter.partyId} onChange={(party) => setParams({ party })} />
          <Select
            label={t("fields.status")}
            options={stateOptions}
            value={filter.state}
            onChange={(state) => setParams({ filter: state })}
          />
        </FieldRow>
      )}
      <SettlementList filter={filter} emptyState={emptyState} />
    </Screen>
  );
}
