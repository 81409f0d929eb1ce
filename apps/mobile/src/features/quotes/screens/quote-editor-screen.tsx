import { quoteEndpoints, type Quote } from "@traslia/shared/contract/quotes";
import { getDefaultValidity } from "@traslia/shared/domain/quotes/default-validity";
import { getLocalDate } from "@traslia/shared/domain/time/local-time";
import { useEffect, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { AddressField } from "@/components/addresses";
import {
  DateField,
  DateTimeField,
  FieldRow,
  FormScreen,
  NumberField,
  TextField,
  useRecordForm,
} from "@/components/form";
import { createRecordScreen, useCloseAfterSave } from "@/components/records";
import { Card, Notice } from "@/components/ui";
import { AgencySelectField, ClientSelectField } from "@/features/customers";
import { FareFields, ServiceKindField } from "@/features/services";
import { TariffSuggestion } from "@/features/tariffs";
import { useToday } from "@/hooks/use-now";
import { useOpenScreen } from "@/navigation/use-open-screen";
import { useFormatter } from "@/services/i18n/use-formatter";

type Props = { record: Quote | undefined };

function QuoteEditor({ record }: Props): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { timeZone } = useFormatter();
  const replaceScreen = useOpenScreen("replace");
  const closeAfterSave = useCloseAfterSave();
  const form = useRecordForm({
    endpoints: quoteEndpoints,
    schema: quoteEndpoints.create.body,
    record,
    defaultValues: { kind: "transfer", passengerCount: 1, validUntil: getDefaultValidity(today) },
    onSuccess: ({ id }) => (record ? closeAfterSave() : replaceScreen("Quote", { id })),
  });
  const { control, getFieldState, resetField } = form;
  const start: unknown = useWatch({ control, name: "start" });
  const defaultValidity = getDefaultValidity(
    today,
    typeof start === "string" ? getLocalDate(start, timeZone) : undefined,
  );
  useEffect(() => {
    if (!record && !getFieldState("validUntil").isDirty) resetField("validUntil", { defaultValue: defaultValidity });
  }, [record, defaultValidity, getFieldState, resetField]);

  return (
    <FormScreen form={form} title={t(record ? "quotes.edit" : "quotes.new")} subtitle={record?.number}>
      {record && record.state !== "draft" && (
        <Notice
          tone="neutral"
          message={t(record.state === "accepted" ? "quotes.acceptedNotice" : "quotes.editNotice")}
        />
      )}
      <Card>
        <ClientSelectField control={control} name="clientId" />
        <AgencySelectField control={control} name="agencyId" emptyLabel={t("services.noAgency")} />
      </Card>
      <Card title={t("services.trip")} icon="navigate-outline">
        <ServiceKindField control={control} name="kind" />
        <DateTimeField control={control} name="start" label={t("fields.date")} timeLabel={t("fields.time")} />
        <AddressField control={control} name="pickup" label={t("services.fields.pickup")} />
        <AddressField control={control} name="dropoff" label={t("services.fields.dropoff")} />
        <FieldRow>
          <TextField
            control={control}
            name="passengerName"
            kind="name"
            label={t("quotes.passengerName")}
            hint={t("quotes.passengerNameHint")}
          />
          <NumberField control={control} name="passengerCount" label={t("quotes.passengerCount")} />
        </FieldRow>
      </Card>
      <Card title={t("quotes.offer")} icon="cash-outline">
        <FareFields form={form}>
          <DateField control={control} name="validUntil" label={t("quotes.validUntil")} />
        </FareFields>
        <TariffSuggestion form={form} isNewRecord={!record} />
        <TextField
          control={control}
          name="notes"
          kind="multiline"
          label={t("quotes.conditions")}
          hint={t("quotes.conditionsHint")}
        />
      </Card>
    </FormScreen>
  );
}

export const QuoteEditorScreen = createRecordScreen(quoteEndpoints.get, QuoteEditor);
