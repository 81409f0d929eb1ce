import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FormScreen } from "@/components/form";
import { Button, Notice } from "@/components/ui";
import { useScreenFrame } from "@/theme/screen-frame";
import { InvoiceHeaderCard } from "../components/invoice-header-card";
import { InvoiceLinesCard } from "../components/invoice-lines-card";
import { InvoicingSetupNotice } from "../components/invoicing-setup-notice";
import type { IssueFlow } from "./use-issue-form";

type Props = { flow: IssueFlow; subtitle?: string; children: ReactNode };

export function IssueFormScreen({ flow: { submission, preview, closePreview }, subtitle, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { title } = useScreenFrame();
  if (!preview) {
    return (
      <FormScreen form={submission} title={title} subtitle={subtitle} submitLabel={t("invoices.preview")}>
        <InvoicingSetupNotice />
        {children}
      </FormScreen>
    );
  }
  return (
    <FormScreen
      key="preview"
      form={submission}
      title={t("invoices.preview")}
      submitLabel={t("invoices.issue")}
      actions={<Button icon="create-outline" label={t("common.edit")} onPress={closePreview} />}
    >
      <Notice tone="neutral" message={t("invoices.irreversible")} />
      <InvoiceHeaderCard content={preview} />
      <InvoiceLinesCard content={preview} />
    </FormScreen>
  );
}
