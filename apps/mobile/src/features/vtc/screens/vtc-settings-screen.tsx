import { vtcSettingsSchema } from "@traslia/shared/contract/vtc-data";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CheckboxField } from "@/components/form";
import { MunicipalityField } from "@/components/municipalities";
import { Button, Card, Notice } from "@/components/ui";
import { createSettingsScreen, type SettingsFieldsProps } from "@/features/settings";
import { useOpenScreen } from "@/navigation/use-open-screen";

function VtcSettingsFields({ control }: SettingsFieldsProps): ReactNode {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  return (
    <>
      <Card>
        <MunicipalityField
          control={control}
          name="municipalityCode"
          label={t("vtc.values.contractMunicipalityCode")}
          emptyLabel={t("vtc.settings.fromAddress")}
        />
        {vtcSettingsSchema.keyof().options.map((name) => (
          <CheckboxField
            key={name}
            control={control}
            name={name}
            label={t(`vtc.settings.${name}`)}
            hint={t(`vtc.settings.${name}Hint`)}
          />
        ))}
      </Card>
      <Notice tone="neutral" message={t("vtc.settings.enrolment")} />
      <Button icon="ribbon-outline" label={t("certificate.title")} onPress={() => openScreen("Certificate")} />
    </>
  );
}

export const VtcSettingsScreen = createSettingsScreen(VtcSettingsFields);
