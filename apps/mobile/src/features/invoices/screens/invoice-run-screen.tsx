import { invoiceRunEndpoints, type InvoiceRunResult } from "@traslia/shared/contract/invoice-runs";
import { addDays } from "@traslia/shared/domain/time/local-time";
import { getMonthPeriod } from "@traslia/shared/domain/time/month";
import { randomUUID } from "expo-crypto";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QueryBoundary } from "@/components/feedback";
import { Select } from "@/components/form";
import { OperationProgress } from "@/components/operation-progress";
import { PeriodControl } from "@/components/period";
import { Button, Screen } from "@/components/ui";
import { useClients } from "@/features/customers";
import { useAction } from "@/hooks/use-action";
import { useToday } from "@/hooks/use-now";
import { useOperation } from "@/hooks/use-operation";
import { useApiQuery } from "@/services/api/queries";
import { requestConfirmation } from "@/store/feedback-store";
import { InvoicingSetupNotice } from "../components/invoicing-setup-notice";
import { ExclusionsCard } from "../run/exclusions-card";
import { PlannedInvoicesCard } from "../run/planned-invoices-card";
import { RunResult } from "../run/run-result";

/** A month must be invoiced by this day of the next one, and is the default period until then. */
const INVOICING_DEADLINE_DAY = 15;

type Props = { date?: string; serviceIds?: string };

export function InvoiceRunScreen({ date, serviceIds }: Props): ReactNode {
  const { t } = useTranslation();
  const [period, setPeriod] = useState(getMonthPeriod(addDays(useToday(), -INVOICING_DEADLINE_DAY)));
  const [clientId, setClientId] = useState<string>();
  const [result, setResult] = useState<InvoiceRunResult | null>();
  const operation = useOperation(invoiceRunEndpoints.issue);
  // Otherwise each issued invoice would refetch the whole preview.
  const queryOptions = { enabled: operation.progress === null };
  const selection = date && serviceIds ? { from: date, to: date, serviceIds: serviceIds.split(",") } : undefined;
  const scope = selection ?? { ...period, clientId };
  const { preview, previewSelection } = invoiceRunEndpoints;
  const query = useApiQuery(selection ? previewSelection : preview, selection ? { body: scope } : { query: scope }, {
    ...queryOptions,
    staleTime: 0,
  });
  const count = query.data?.invoices.length ?? 0;
  const issueLabel = t("invoices.run.issue", { count });
  const clientOptions = [
    { value: undefined, label: t("invoices.run.allClients") },
    ...(useClients().data ?? []).map(({ id, name }) => ({ value: id, label: name })),
  ];
  const issuing = useAction(async () => {
    if (
      await requestConfirmation({
        title: issueLabel,
        message: t("invoices.irreversible"),
        confirmLabel: t("invoices.run.confirm"),
      })
    ) {
      setResult(await operation.run({ body: { ...scope, id: randomUUID() } }));
    }
  });

  return (
    <Screen
      title={t("invoices.run.title")}
      footer={
        operation.progress === null ? (
          count > 0 && <Button variant="primary" label={issueLabel} onPress={issuing.run} />
        ) : (
          <OperationProgress operation={operation} label={t("invoices.run.issuing")} />
        )
      }
    >
      <InvoicingSetupNotice />
      {result !== undefined && <RunResult result={result} />}
      {!selection && (
        <>
          <PeriodControl period={period} onChange={setPeriod} />
          <Select label={t("fields.client")} options={clientOptions} value={clientId} onChange={setClientId} />
        </>
      )}
      <QueryBoundary query={query}>
        {({ invoices, exclusions }) => (
          <>
            <PlannedInvoicesCard invoices={invoices} />
            <ExclusionsCard exclusions={exclusions} />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
