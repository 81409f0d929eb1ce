import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, Screen, SearchInput } from "@/components/ui";
import { InvoiceList } from "../list/invoice-list";

export function PartnerInvoicesScreen(): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState("");
  const emptyState = search ? (
    <EmptyState icon="search-outline" title={t("common.noResults")} message={t("common.noResultsMessage")} />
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
