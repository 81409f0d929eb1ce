import { authEndpoints, MIN_PASSWORD_LENGTH } from "@traslia/shared/contract/auth";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QueryBoundary } from "@/components/feedback";
import { PasswordField, SubmitContext, SubmitSection, useApiForm } from "@/components/form";
import { Button, Text } from "@/components/ui";
import { callApi } from "@/services/api/call-api";
import { useApiQuery } from "@/services/api/queries";
import { AuthLayout } from "../components/auth-layout";
import { useLinkScreen } from "../hooks/use-link-screen";

type Props = { token?: string };

export function InvitationScreen({ token = "missing" }: Props): ReactNode {
  const { t } = useTranslation();
  const { leaveScreen, signInFromLink } = useLinkScreen(token);
  const invitationQuery = useApiQuery(authEndpoints.inspectInvitation, { body: { token } }, { staleTime: Infinity });
  const form = useApiForm({
    schema: authEndpoints.acceptInvitation.body,
    defaultValues: { token },
    onSubmit: (values) =>
      signInFromLink((transport) => callApi(authEndpoints.acceptInvitation, { body: { ...values, ...transport } })),
  });

  return (
    <AuthLayout title={t("auth.invitationTitle")}>
      <QueryBoundary query={invitationQuery}>
        {(invitation) => (
          <SubmitContext value={form.submit}>
            <Text>{t("auth.invitationMessage", invitation)}</Text>
            <PasswordField
              control={form.control}
              name="password"
              autoComplete="new-password"
              label={t("auth.password")}
              hint={t("auth.passwordHint", { limit: MIN_PASSWORD_LENGTH })}
            />
            <SubmitSection form={form} submitLabel={t("auth.acceptInvitation")} />
          </SubmitContext>
        )}
      </QueryBoundary>
      <Button variant="plain" label={t("auth.goToStart")} onPress={leaveScreen} />
    </AuthLayout>
  );
}
