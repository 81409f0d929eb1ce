import {
  INVOICING_REGIMES,
  SERIES_FIELDS,
  SERIES_KINDS,
  TAX_TYPES,
} from "@traslia/shared/domain/invoices/invoice-types";
import { VERIFACTU_MANDATORY_DATE } from "@traslia/shared/domain/verifactu/invoicing-system";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FieldRow, NumberField, SelectField, TextField } from "@/components/form";
import { Button, Card, Text } from "@/components/ui";
import { createSettingsScreen, type SettingsFieldsProps } from "@/features/settings";
import { useOpenScreen } from "@/navigation/use-open-screen";
import { useFormatter } from "@/services/i18n/use-formatter";

function InvoicingFields({ control }: SettingsFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const openScreen = useOpenScreen();
  const regime = useWatch({ control, name: "invoicingRegime" });
  const regimeOptions = INVOICING_REGIMES.map((value) => ({ value, label: t(`invoices.settings.regimes.${value}`) }));
  const taxOptions = TAX_TYPES.map((value) => ({ value, label: t(`invoices.taxTypes.${value}`) }));
  return (
    <>
      <Card icon="shield-checkmark-outline" title={t("invoices.settings.taxData")}>
        <SelectField
          isSegmented
          control={control}
          name="invoicingRegime"
          label={t("invoices.settings.regime")}
          hint={t(`invoices.settings.regimeHints.${regime ?? "unset"}`, { date: formatDate(VERIFACTU_MANDATORY_DATE) })}
          options={regimeOptions}
        />
        {regime === "verifactu" && (
          <Button icon="ribbon-outline" label={t("certificate.title")} onPress={() => openScreen("Certificate")} />
        )}
        <TextField control={control} name="address" label={t("invoices.settings.address")} />
        <FieldRow>
          <SelectField
            isSegmented
            control={control}
            name="taxType"
            label={t("invoices.settings.taxType")}
            options={taxOptions}
          />
          <NumberField
            control={control}
            name="defaultVat"
            isDecimal
            unit="%"
            label={t("invoices.settings.defaultRate")}
          />
        </FieldRow>
      </Card>
      <Card icon="list-outline" title={t("invoices.settings.series")}>
        <Text variant="detail">{t("invoices.settings.seriesHint")}</Text>
        {SERIES_KINDS.map((kind) => (
          <FieldRow key={kind}>
            <TextField
              control={control}
              name={SERIES_FIELDS[kind].series}
              kind="code"
              label={t(`invoices.settings.seriesKinds.${kind}`)}
            />
            <NumberField
              control={control}
              name={SERIES_FIELDS[kind].startNumber}
              label={t("invoices.settings.startNumber")}
            />
          </FieldRow>
        ))}
      </Card>
      <Card icon="cash-outline" title={t("invoices.payments")}>
        <NumberField
          control={control}
          name="paymentTermDays"
          unit={t("invoices.settings.days")}
          label={t("invoices.settings.paymentTerm")}
        />
        <TextField
          control={control}
          name="invoiceFooter"
          kind="multiline"
          label={t("invoices.settings.footer")}
          hint={t("invoices.settings.footerHint")}
        />
      </Card>
    </>
  );
}

export const InvoicingSettingsScreen = createSettingsScreen(InvoicingFields);
