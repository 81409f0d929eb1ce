import { ssoEndpoints } from "@traslia/shared/contract/sso";
import type { ReactNode } from "react";
import { ScreenQueryBoundary } from "@/components/feedback";
import { useApiQuery } from "@/services/api/queries";
import { SsoSettingsForm } from "../components/sso-settings-form";

export function SsoSettingsScreen(): ReactNode {
  // The form takes its values once, so it must not open on a cached response.
  const query = useApiQuery(ssoEndpoints.getSettings, {}, { gcTime: 0 });
  return (
    <ScreenQueryBoundary query={query}>{(settings) => <SsoSettingsForm settings={settings} />}</ScreenQueryBoundary>
  );
}
