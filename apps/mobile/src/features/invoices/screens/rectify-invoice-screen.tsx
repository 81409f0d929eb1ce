import { invoiceEndpoints } from "@traslia/shared/contract/invoice-endpoints";
import type { Invoice } from "@traslia/shared/contract/invoices";
import { RECTIFICATION_CAUSES } from "@traslia/shared/domain/invoices/rectification";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SelectField, TextField } from "@/components/form";
import { createRecordScreen } from "@/components/records";
import { Card, SegmentedControl, Text } from "@/components/ui";
import { callApi, mutateApi } from "@/services/api/call-api";
import { CorrectionFields } from "../editor/correction-fields";
import { IssueFormScreen } from "../editor/issue-form-screen";
import { useIssueForm } from "../editor/use-issue-form";

const SCOPES = ["total", "partial"] as const;

type Scope = (typeof SCOPES)[number];
type Props = { record: Invoice };

function RectificationForm({ record: invoice }: Props): ReactNode {
  const { t } = useTranslation();
  const [scope, setScope] = useState<Scope>("total");
  const params = { id: invoice.id };
  const lines = invoice.correctedLines ?? invoice.lines;
  const { form, flow } = useIssueForm({
    schema: invoiceEndpoints.rectify.body,
    defaultValues: { cause: "price_change" },
    previewInvoice: (body) => callApi(invoiceEndpoints.previewRectification, { params, body }),
    issueInvoice: (body) => mutateApi(invoiceEndpoints.rectify, { params, body }),
  });
  const scopeOptions = SCOPES.map((value) => ({ value, label: t(`invoices.scopes.${value}`) }));
  const causeOptions = RECTIFICATION_CAUSES.map((value) => ({ value, label: t(`invoices.causes.${value}`) }));

  function selectScope(nextScope: Scope): void {
    const initialCorrections = lines.length === 1 ? [{ ...lines[0]!, lineIndex: 0 }] : [];
    const corrections = nextScope === "partial" ? initialCorrections : undefined;
    form.reset({ ...form.getValues(), corrections }, { keepDefaultValues: true });
    setScope(nextScope);
  }

  return (
    <IssueFormScreen flow={flow} subtitle={invoice.fullNumber}>
      <Card>
        <SegmentedControl label={t("invoices.scope")} options={scopeOptions} value={scope} onChange={selectScope} />
        <Text variant="detail">{t(`invoices.scopeHints.${scope}`)}</Text>
        <SelectField control={form.control} name="cause" label={t("invoices.cause")} options={causeOptions} />
        <TextField control={form.control} name="reason" label={t("fields.reason")} hint={t("invoices.reasonHint")} />
      </Card>
      {scope === "partial" && <CorrectionFields control={form.control} invoice={invoice} />}
    </IssueFormScreen>
  );
}

export const RectifyInvoiceScreen = createRecordScreen(invoiceEndpoints.get, RectificationForm);
