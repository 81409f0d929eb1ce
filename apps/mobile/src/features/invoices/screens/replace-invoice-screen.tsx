import { invoiceEndpoints } from "@traslia/shared/contract/invoice-endpoints";
import type { Invoice } from "@traslia/shared/contract/invoices";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { createRecordScreen } from "@/components/records";
import { Card, Text } from "@/components/ui";
import { ClientSelectField } from "@/features/customers";
import { callApi, mutateApi } from "@/services/api/call-api";
import { IssueFormScreen } from "../editor/issue-form-screen";
import { useIssueForm } from "../editor/use-issue-form";

type Props = { record: Invoice };

function ReplacementForm({ record: { id, fullNumber } }: Props): ReactNode {
  const { t } = useTranslation();
  const { form, flow } = useIssueForm({
    schema: invoiceEndpoints.replace.body,
    defaultValues: {},
    previewInvoice: (body) => callApi(invoiceEndpoints.previewReplacement, { params: { id }, body }),
    issueInvoice: (body) => mutateApi(invoiceEndpoints.replace, { params: { id }, body }),
  });
  return (
    <IssueFormScreen flow={flow} subtitle={fullNumber}>
      <Card>
        <Text>{t("invoices.replaceMessage")}</Text>
        <ClientSelectField control={form.control} name="clientId" />
      </Card>
    </IssueFormScreen>
  );
}

export const ReplaceInvoiceScreen = createRecordScreen(invoiceEndpoints.get, ReplacementForm);
