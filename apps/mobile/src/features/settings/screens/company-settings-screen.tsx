import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FileField } from "@/components/files";
import { FieldRow, NumberField, TextField } from "@/components/form";
import { TimeZoneField } from "@/components/form/time-zone-field";
import { Card } from "@/components/ui";
import { createSettingsScreen, type SettingsFieldsProps } from "../create-settings-screen";

function CompanyFields({ control }: SettingsFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <TextField control={control} name="name" kind="name" label={t("settings.legalName")} />
      <FieldRow>
        <TextField control={control} name="taxId" kind="code" label={t("fields.taxId")} />
        <NumberField control={control} name="defaultVat" isDecimal unit="%" label={t("settings.defaultVat")} />
      </FieldRow>
      <TextField control={control} name="address" label={t("fields.address")} />
      <FieldRow minFieldWidth={220}>
        <TextField control={control} name="phone" kind="phone" label={t("fields.phone")} />
        <TextField control={control} name="email" kind="email" label={t("fields.email")} />
      </FieldRow>
      <TimeZoneField control={control} name="timeZone" hint={t("settings.timeZoneHint")} />
      <FileField
        control={control}
        name="logoFileId"
        purpose="logo"
        label={t("settings.logo")}
        hint={t("settings.logoHint")}
      />
    </Card>
  );
}

export const CompanySettingsScreen = createSettingsScreen(CompanyFields);
