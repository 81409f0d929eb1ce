import { authEndpoints } from "@traslia/shared/contract/auth";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PasswordField } from "@/components/form/password-field";
import { SubmitContext } from "@/components/form/submit-context";
import { SubmitSection } from "@/components/form/submit-section";
import { TextField } from "@/components/form/text-field";
import { useApiForm } from "@/components/form/use-api-form";
import { Button, Column } from "@/components/ui";
import { useOpenScreen } from "@/navigation/use-open-screen";
import { callApi } from "@/services/api/call-api";
import { signIn } from "@/services/session/sign-in";
import { useSessionStore } from "@/store/session-store";
import { AuthLayout } from "./auth-layout";
import { SsoButton } from "./sso-button";

type Props = { tenant: { code: string; name: string } };

export function CredentialsForm({ tenant }: Props): ReactNode {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const form = useApiForm({
    schema: authEndpoints.login.body,
    defaultValues: { companyCode: tenant.code },
    onSubmit: (credentials) =>
      signIn((transport) => callApi(authEndpoints.login, { body: { ...credentials, ...transport } })),
  });

  return (
    <AuthLayout title={tenant.name}>
      <SubmitContext value={form.submit}>
        <TextField
          control={form.control}
          name="email"
          kind="email"
          autoComplete="username"
          autoFocus
          label={t("fields.email")}
        />
        <PasswordField
          control={form.control}
          name="password"
          autoComplete="current-password"
          label={t("auth.password")}
        />
      </SubmitContext>
      <SubmitSection form={form} submitLabel={t("auth.signIn")} />
      <SsoButton companyCode={tenant.code} />
      <Column gap="none">
        <Button variant="plain" label={t("auth.forgotPassword")} onPress={() => openScreen("ForgotPassword")} />
        <Button
          variant="plain"
          label={t("auth.changeCompany")}
          onPress={() => useSessionStore.setState({ tenant: null })}
        />
      </Column>
    </AuthLayout>
  );
}
