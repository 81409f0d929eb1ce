import { documentEndpoints, type DocumentOwner, type FleetDocument } from "@traslia/shared/contract/documents";
import { AUTHORIZATION_KINDS, type AuthorizationKind, type DocumentType } from "@traslia/shared/domain/fleet/documents";
import { formatPlate } from "@traslia/shared/domain/input/normalize-text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FileField } from "@/components/files";
import { DateField, FieldRow, FormScreen, SelectField, TextField, useRecordForm } from "@/components/form";
import { createRecordScreen, DeleteRecordButton, useCloseAfterSave } from "@/components/records";
import { Card, Notice } from "@/components/ui";
import { useFormatter } from "@/services/i18n/use-formatter";
import { useDriver, useVehicle } from "../hooks/use-fleet";

export type NewDocumentParams = Partial<
  DocumentOwner & { type: DocumentType; number: string; authorizationKind: AuthorizationKind }
>;

type Props = NewDocumentParams & { record: FleetDocument | undefined };

function DocumentEditor({ record, ...defaultValues }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const form = useRecordForm({
    endpoints: documentEndpoints,
    schema: documentEndpoints.create.body,
    record,
    defaultValues,
    onSuccess: useCloseAfterSave(),
  });
  const { control } = form;
  const { type, ownerId } = record ?? defaultValues;
  const driver = useDriver(ownerId);
  const vehicle = useVehicle(ownerId);
  const renewedExpiry = !record && type && (driver ?? vehicle)?.documentExpiries[type];
  const title = type ? t(`documents.types.${type}`) : t("documents.document");

  return (
    <FormScreen form={form} title={title} subtitle={vehicle ? formatPlate(vehicle.plate) : driver?.name}>
      {renewedExpiry && (
        <Notice tone="neutral" message={t("documents.renewalHint", { date: formatDate(renewedExpiry) })} />
      )}
      <Card>
        {type === "authorization" && (
          <SelectField
            isSegmented
            control={control}
            name="authorizationKind"
            label={t("documents.authorizationKind")}
            options={AUTHORIZATION_KINDS.map((value) => ({ value, label: t(`documents.authorizationKinds.${value}`) }))}
          />
        )}
        <FieldRow minFieldWidth={200}>
          <DateField control={control} name="expiry" label={t("documents.expiry")} hint={t("documents.expiryHint")} />
          <TextField control={control} name="number" kind="code" label={t("documents.number")} />
        </FieldRow>
        <FileField control={control} name="fileId" purpose="document" label={t("documents.file")} />
      </Card>
      {record && <DeleteRecordButton endpoint={documentEndpoints.remove} id={record.id} name={title} />}
    </FormScreen>
  );
}

export const DocumentEditorScreen = createRecordScreen(documentEndpoints.get, DocumentEditor);
