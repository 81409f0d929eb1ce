import { authEndpoints } from "@traslia/shared/contract/auth";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui";
import { useAction } from "@/hooks/use-action";
import { useApiQuery } from "@/services/api/queries";

type Props = { companyCode: string };

export function SsoButton({ companyCode }: Props): ReactNode {
  const { t } = useTranslation();
  const { data: tenant } = useApiQuery(authEndpoints.getTenant, { params: { code: companyCode } });
  const start = useAction(async () => (await import("../sso/start-sso")).startSso(companyCode));
  if (!tenant?.ssoEnabled) return null;
  return (
    <Button icon="business-outline" label={t("auth.signInWithSso")} isLoading={start.isPending} onPress={start.run} />
  );
}
