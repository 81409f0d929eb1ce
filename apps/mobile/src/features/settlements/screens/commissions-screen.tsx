import { agencyEndpoints } from "@traslia/shared/contract/agencies";
import { commissionEndpoints, monthField, type Commission } from "@traslia/shared/contract/commissions";
import { idField } from "@traslia/shared/contract/core/fields";
import { indexById } from "@traslia/shared/domain/collections";
import { addMonths } from "@traslia/shared/domain/time/month";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QueryBoundary } from "@/components/feedback";
import { ExportButton } from "@/components/files";
import { FieldRow, Select } from "@/components/form";
import { MonthStepper } from "@/components/period";
import { EmptyState, joinParts, MetricCard, Row, Screen } from "@/components/ui";
import { CardList } from "@/components/ui/card-list";
import { useToday } from "@/hooks/use-now";
import { useSetParams } from "@/navigation/use-set-params";
import { useApiList, useApiQuery } from "@/services/api/queries";
import { useFormatter } from "@/services/i18n/use-formatter";
import { ServiceAmountRow } from "../components/service-amount-row";
import { useCanSettle } from "../hooks/use-can-settle";

type Props = { month?: string; agencyId?: string };

/** For the office, and for a partner, who gets no choice of agency. */
export function CommissionsScreen(params: Props): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatNumber } = useFormatter();
  const canSettle = useCanSettle();
  const setParams = useSetParams<Props>();
  const filter = {
    month: monthField.catch(addMonths(useToday(), 0)).parse(params.month),
    agencyId: idField.safeParse(params.agencyId).data,
  };
  const query = useApiQuery(commissionEndpoints.list, { query: filter });
  // Preloads the previous month, which is the usual next step.
  useApiQuery(
    commissionEndpoints.list,
    { query: { ...filter, month: addMonths(filter.month, -1) } },
    { enabled: query.isSuccess },
  );
  const { data: agencies = [] } = useApiList(agencyEndpoints.list, {}, { enabled: canSettle });
  const agenciesById = indexById(agencies);
  const agencyOptions = [
    { value: undefined, label: t("settlements.allAgencies") },
    ...agencies.map(({ id, name }) => ({ value: id, label: name })),
  ];

  function renderCommission(item: Commission): ReactNode {
    const description = joinParts(agenciesById.get(item.agencyId)?.name, item.externalReference ?? item.contractNumber);
    return (
      <ServiceAmountRow
        {...item}
        serviceId={item.id}
        baseAmount={item.price ?? 0}
        rate={item.commissionRate}
        description={description}
      />
    );
  }

  return (
    <Screen
      hasOwnScroll
      isNarrow
      title={t("settlements.commissions")}
      actions={<ExportButton endpoint={commissionEndpoints.exportList} request={{ query: filter }} />}
    >
      <FieldRow minFieldWidth={240}>
        <MonthStepper month={filter.month} onChange={(month) => setParams({ month })} />
        {canSettle && (
          <Select
            label={t("fields.agency")}
            options={agencyOptions}
            value={filter.agencyId}
            onChange={(agencyId) => setParams({ agencyId })}
          />
        )}
      </FieldRow>
      <QueryBoundary query={query}>
        {({ items, total }) =>
          items.length === 0 ? (
            <EmptyState
              icon="business-outline"
              title={t("settlements.noCommissions")}
              message={t("settlements.noCommissionsMessage")}
            />
          ) : (
            <>
              <Row isWrapping gap="md">
                <MetricCard value={formatAmount(total)} label={t("settlements.monthCommission")} />
                <MetricCard value={formatNumber(items.length)} label={t("settlements.closedServices")} />
              </Row>
              <CardList items={items} renderCard={renderCommission} />
            </>
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
