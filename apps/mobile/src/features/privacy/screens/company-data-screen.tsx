import { privacyEndpoints } from "@traslia/shared/contract/privacy";
import { openURL } from "expo-linking";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, Card, Notice, Screen, Text } from "@/components/ui";
import { useAction } from "@/hooks/use-action";
import { callApi } from "@/services/api/call-api";

export function CompanyDataScreen(): ReactNode {
  const { t } = useTranslation();
  const download = useAction(async () => openURL((await callApi(privacyEndpoints.createExportLink, {})).url));
  return (
    <Screen title={t("privacy.company.title")}>
      <Card>
        <Text>{t("privacy.company.contents")}</Text>
        <Notice tone="warning" message={t("privacy.company.warning")} />
        <Button
          variant="primary"
          icon="download-outline"
          label={t("privacy.company.download")}
          isLoading={download.isPending}
          onPress={download.run}
        />
      </Card>
    </Screen>
  );
}
