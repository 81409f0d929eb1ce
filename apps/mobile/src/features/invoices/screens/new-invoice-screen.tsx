import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QueryBoundary } from "@/components/feedback";
import { Screen } from "@/components/ui";
import { useCompany } from "@/features/settings";
import { NewInvoiceForm } from "../editor/new-invoice-form";

type Props = { serviceId?: string };

export function NewInvoiceScreen({ serviceId }: Props): ReactNode {
  const { t } = useTranslation();
  const query = useCompany();
  if (query.data) return <NewInvoiceForm company={query.data} serviceId={serviceId} />;
  return (
    <Screen title={t("invoices.new")}>
      <QueryBoundary query={query}>{() => null}</QueryBoundary>
    </Screen>
  );
}
