import { tariffEndpoints, type Tariff } from "@traslia/shared/contract/tariffs";
import { DEFAULT_VAT_RATE } from "@traslia/shared/domain/money/vat";
import { DEFAULT_NIGHT_PERIOD } from "@traslia/shared/domain/tariffs/price-trip";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CheckboxField, FieldRow, FormScreen, NumberField, PriceField, useRecordForm } from "@/components/form";
import { TimeField } from "@/components/form/time-field";
import { createRecordScreen, RecordRemoval, useCloseAfterSave } from "@/components/records";
import { Card, Notice, Text } from "@/components/ui";
import { AgencySelectField, ClientSelectField } from "@/features/customers";
import { useCompany } from "@/features/settings";
import { PriceBandsCard } from "../components/price-bands-card";
import { ZoneSelectField } from "../components/zone-select-field";

const NEW_TARIFF_VALUES = {
  ...DEFAULT_NIGHT_PERIOD,
  isBidirectional: true,
  nightSurchargeRate: 0,
  priceBands: [{ maxPassengerCount: 4 }],
};

type Props = { record: Tariff | undefined };

function TariffEditor({ record }: Props): ReactNode {
  const { t } = useTranslation();
  const vatRate = useCompany().data?.defaultVat ?? DEFAULT_VAT_RATE;
  const form = useRecordForm({
    endpoints: tariffEndpoints,
    schema: tariffEndpoints.create.body,
    record,
    defaultValues: NEW_TARIFF_VALUES,
    onSuccess: useCloseAfterSave(),
  });
  const { control } = form;

  return (
    <FormScreen form={form} title={t(record ? "tariffs.tariff" : "tariffs.lists.tariffs.add")}>
      {record && <Notice tone="neutral" message={t("tariffs.editNotice")} />}
      <Card title={t("tariffs.route")} icon="navigate-outline">
        <ZoneSelectField control={control} name="originZoneId" label={t("tariffs.originZone")} />
        <ZoneSelectField control={control} name="destinationZoneId" label={t("tariffs.destinationZone")} />
        <CheckboxField control={control} name="isBidirectional" label={t("tariffs.isBidirectional")} />
        <NumberField control={control} name="durationMinutes" unit="min" label={t("services.fields.durationMinutes")} />
      </Card>
      <PriceBandsCard control={control} vatRate={vatRate} />
      <Card title={t("tariffs.customer")} icon="business-outline">
        <AgencySelectField control={control} name="agencyId" emptyLabel={t("tariffs.anyAgency")} />
        <ClientSelectField control={control} name="clientId" emptyLabel={t("tariffs.anyClient")} />
        <Text variant="detail">{t("tariffs.customerHint")}</Text>
      </Card>
      <Card title={t("tariffs.surcharges")} icon="moon-outline">
        <NumberField
          control={control}
          name="nightSurchargeRate"
          isDecimal
          unit="%"
          label={t("tariffs.nightSurcharge")}
        />
        <FieldRow>
          <TimeField control={control} name="nightStartTime" label={t("tariffs.nightStartTime")} />
          <TimeField control={control} name="nightEndTime" label={t("tariffs.nightEndTime")} />
        </FieldRow>
        <PriceField control={control} name="childSeatPrice" label={t("tariffs.childSeat")} vatRate={vatRate} />
        <PriceField
          control={control}
          name="extraLuggagePrice"
          label={t("tariffs.extraLuggage")}
          hint={t("tariffs.extraLuggageHint")}
          vatRate={vatRate}
        />
      </Card>
      {record && <RecordRemoval endpoints={tariffEndpoints} record={record} name={t("tariffs.tariff")} />}
    </FormScreen>
  );
}

export const TariffEditorScreen = createRecordScreen(tariffEndpoints.get, TariffEditor);
