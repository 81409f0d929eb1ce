import { ssoEndpoints } from "@traslia/shared/contract/sso";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QueryBoundary } from "@/components/feedback";
import { Screen } from "@/components/ui";
import { useApiQuery } from "@/services/api/queries";
import { SsoSettingsForm } from "../components/sso-settings-form";

export function SsoSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  // The form takes its values once, so it must not open on a cached response.
  const query = useApiQuery(ssoEndpoints.getSettings, {}, { gcTime: 0 });
  if (query.data) return <SsoSettingsForm settings={query.data} />;
  return (
    <Screen title={t("sso.title")}>
      <QueryBoundary query={query}>{() => null}</QueryBoundary>
    </Screen>
  );
}
