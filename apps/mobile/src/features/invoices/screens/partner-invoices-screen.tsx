import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { NoResults } from "@/components/feedback";
import { EmptyState, Screen, SearchInput } from "@/components/ui";
import { InvoiceList } from "../list/invoice-list";

export function PartnerInvoicesScreen(): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState("");
  const emptyState = search ? (
    <NoResults />
  ) : (
    <EmptyState icon="receipt-outline" {...t("requests.noInvoices", { returnObjects: true })} />
  );
  return (
    <Screen hasOwnScroll title={t("requests.invoices")}>
      <SearchInput value={search} onChangeText={setSearch} />
      <InvoiceList filter={{ search }} emptyState={emptyState} />
    </Screen>
  );
}
