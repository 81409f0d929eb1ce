import { isInvoicingConfigured } from "@traslia/shared/domain/invoices/check-invoice";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, Notice } from "@/components/ui";
import { useCompany } from "@/features/settings";
import { usePermission } from "@/hooks/use-permission";
import { useOpenScreen } from "@/navigation/use-open-screen";

/** Shown until the company can issue invoices. */
export function InvoicingSetupNotice(): ReactNode {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const { data: company } = useCompany();
  const canConfigure = usePermission("company:manage");
  if (!company || isInvoicingConfigured(company)) return null;
  return (
    <Notice
      tone="warning"
      message={t("errors.INVOICING_NOT_CONFIGURED")}
      action={
        canConfigure && (
          <Button variant="plain" label={t("invoices.configure")} onPress={() => openScreen("InvoicingSettings")} />
        )
      }
    />
  );
}
