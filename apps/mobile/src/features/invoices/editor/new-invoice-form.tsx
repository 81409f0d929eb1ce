import type { Company } from "@traslia/shared/contract/company";
import { invoiceEndpoints } from "@traslia/shared/contract/invoice-endpoints";
import type { ReactNode } from "react";
import { useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { DateField, FieldRow, SelectField, TextField } from "@/components/form";
import { Button, Card } from "@/components/ui";
import { ClientSelectField } from "@/features/customers";
import { callApi, mutateApi } from "@/services/api/call-api";
import { FreeLineCard } from "./free-line-card";
import { IssueFormScreen } from "./issue-form-screen";
import { useIssueForm } from "./use-issue-form";

type Props = { company: Company; serviceId?: string };

export function NewInvoiceForm({ company, serviceId }: Props): ReactNode {
  const { t } = useTranslation();
  const emptyLine = { concept: "", qty: 1, vatRate: company.defaultVat, unitPrice: null as unknown as number };
  const { form, flow } = useIssueForm({
    schema: invoiceEndpoints.issue.body,
    defaultValues: serviceId ? { serviceIds: [serviceId], lines: [] } : { lines: [emptyLine] },
    previewInvoice: (body) => callApi(invoiceEndpoints.preview, { body }),
    issueInvoice: (body) => mutateApi(invoiceEndpoints.issue, { body }),
  });
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: "lines" });
  const typeOptions = [
    { value: false, label: t("invoices.full") },
    { value: true, label: t("invoices.simplified") },
  ];

  return (
    <IssueFormScreen flow={flow}>
      <Card>
        <ClientSelectField
          control={control}
          name="clientId"
          emptyLabel={t(serviceId ? "invoices.servicePayer" : "services.noClient")}
        />
        <SelectField
          control={control}
          name="isSimplified"
          label={t("invoices.type")}
          hint={t("invoices.typeHint")}
          emptyLabel={t("invoices.automaticType")}
          options={typeOptions}
        />
      </Card>
      {fields.map(({ id }, index) => (
        <FreeLineCard
          key={id}
          control={control}
          index={index}
          taxName={t(`invoices.taxTypes.${company.taxType}`)}
          onRemove={serviceId || fields.length > 1 ? () => remove(index) : undefined}
        />
      ))}
      <Button
        icon="add"
        label={t(serviceId ? "invoices.addExtra" : "invoices.addLine")}
        onPress={() => append(emptyLine)}
      />
      <Card title={t("invoices.optionalData")}>
        <FieldRow minFieldWidth={200}>
          <DateField control={control} name="operationDate" label={t("invoices.operationDate")} />
          <DateField control={control} name="dueDate" label={t("invoices.dueDate")} />
        </FieldRow>
        <TextField
          control={control}
          name="notes"
          kind="multiline"
          label={t("fields.notes")}
          hint={t("invoices.notesHint")}
        />
      </Card>
    </IssueFormScreen>
  );
}
