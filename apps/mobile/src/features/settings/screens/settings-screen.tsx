import { use, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card, ListRow, Screen } from "@/components/ui";
import { SETTINGS_GROUPS, ShellContext } from "@/navigation/screen-definition";
import { useOpenScreen } from "@/navigation/use-open-screen";
import { useSessionUser } from "@/store/session-store";

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { company } = useSessionUser();
  const { screens } = use(ShellContext);
  const openScreen = useOpenScreen();
  return (
    <Screen isNarrow title={t("settings.title")} subtitle={`${t("auth.companyCode")}: ${company.code}`}>
      {SETTINGS_GROUPS.map((group) => (
        <Card key={group} isFlush title={t(`settings.groups.${group}`)}>
          {screens.map(
            ({ name, titleKey, settings }) =>
              settings?.group === group && (
                <ListRow
                  key={name}
                  icon={settings.icon}
                  title={t(titleKey)}
                  subtitle={t(settings.descriptionKey)}
                  onPress={() => openScreen(name)}
                />
              ),
          )}
        </Card>
      ))}
    </Screen>
  );
}
