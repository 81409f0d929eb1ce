import { periodSchema } from "@traslia/shared/contract/core/period";
import { INVOICE_STATUS_FILTERS } from "@traslia/shared/contract/invoice-endpoints";
import { getMonthPeriod } from "@traslia/shared/domain/time/month";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { NoResults } from "@/components/feedback";
import { FieldRow, Select } from "@/components/form";
import { PeriodControl } from "@/components/period";
import { Button, EmptyState, Screen, SearchInput } from "@/components/ui";
import { useToday } from "@/hooks/use-now";
import { useOpenScreen } from "@/navigation/use-open-screen";
import { useSetParams } from "@/navigation/use-set-params";
import { InvoicingSetupNotice } from "../components/invoicing-setup-notice";
import { InvoiceActions } from "../list/invoice-actions";
import { InvoiceFigures } from "../list/invoice-figures";
import { InvoiceList } from "../list/invoice-list";
import { SubmissionNotice } from "../list/submission-notice";

type Props = { status?: string; from?: string; to?: string };

export function InvoicesScreen(params: Props): ReactNode {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const today = useToday();
  const [search, setSearch] = useState("");
  const setParams = useSetParams<Props>();
  const period = periodSchema.safeParse(params).data ?? getMonthPeriod(today);
  const status = INVOICE_STATUS_FILTERS.find((value) => value === params.status);
  // A debt or a sought invoice can be of any period.
  const isFiltered = Boolean(status || search);
  const filter = isFiltered ? { status, search } : period;
  const statusOptions = [undefined, ...INVOICE_STATUS_FILTERS].map((value) => ({
    value,
    label: t(`invoices.filters.${value ?? "all"}`),
  }));

  return (
    <Screen hasOwnScroll title={t("invoices.title")} actions={<InvoiceActions filter={filter} period={period} />}>
      <InvoicingSetupNotice />
      <SubmissionNotice />
      <InvoiceFigures period={period} onSelectStatus={(value) => setParams({ status: value })} />
      <FieldRow minFieldWidth={340}>
        <FieldRow>
          <SearchInput value={search} onChangeText={setSearch} />
          <Select
            label={t("fields.status")}
            options={statusOptions}
            value={status}
            onChange={(value) => setParams({ status: value })}
          />
        </FieldRow>
        {!isFiltered && <PeriodControl period={period} onChange={setParams} />}
      </FieldRow>
      <InvoiceList
        filter={filter}
        emptyState={
          isFiltered ? (
            <NoResults />
          ) : (
            <EmptyState
              icon="receipt-outline"
              title={t("invoices.emptyTitle")}
              message={t("invoices.emptyMessage")}
              action={
                <Button variant="primary" label={t("invoices.run.title")} onPress={() => openScreen("InvoiceRun")} />
              }
            />
          )
        }
      />
    </Screen>
  );
}
