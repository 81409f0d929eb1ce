import { authEndpoints } from "@traslia/shared/contract/auth";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QueryBoundary } from "@/components/feedback";
import { SubmitContext, SubmitSection, useApiForm } from "@/components/form";
import { Button, Text } from "@/components/ui";
import { callApi } from "@/services/api/call-api";
import { useApiQuery } from "@/services/api/queries";
import { useLinkScreen } from "../hooks/use-link-screen";
import { AuthLayout } from "./auth-layout";
import { NewPasswordField } from "./new-password-field";
import { OpenInAppButton } from "./open-in-app-button";

const ENDPOINTS_BY_PURPOSE = {
  invitation: { inspect: authEndpoints.inspectInvitation, accept: authEndpoints.acceptInvitation },
  reset: { inspect: authEndpoints.inspectPasswordReset, accept: authEndpoints.acceptPasswordReset },
};

export type PasswordLinkParams = { token?: string; company?: string };

type Props = PasswordLinkParams & { purpose: keyof typeof ENDPOINTS_BY_PURPOSE };

export function PasswordLinkForm({ purpose, token = "missing", company }: Props): ReactNode {
  const { t } = useTranslation();
  const { inspect, accept } = ENDPOINTS_BY_PURPOSE[purpose];
  const { leaveScreen, signInFromLink } = useLinkScreen(token, company);
  const linkQuery = useApiQuery(inspect, { body: { token } }, { staleTime: Infinity });
  const form = useApiForm({
    schema: accept.body,
    defaultValues: { token },
    onSubmit: (values) => signInFromLink((transport) => callApi(accept, { body: { ...values, token, ...transport } })),
  });

  return (
    <AuthLayout title={t(`auth.${purpose}Title`)}>
      <QueryBoundary query={linkQuery}>
        {(recipient) => (
          <SubmitContext value={form.submit}>
            <Text>{t(`auth.${purpose}Message`, recipient)}</Text>
            <NewPasswordField control={form.control} name="password" label={t("auth.password")} />
            <SubmitSection form={form} submitLabel={t("auth.acceptInvitation")} />
            <OpenInAppButton />
          </SubmitContext>
        )}
      </QueryBoundary>
      <Button variant="plain" label={t("auth.goToStart")} onPress={leaveScreen} />
    </AuthLayout>
  );
}
