import { authEndpoints } from "@traslia/shared/contract/auth";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SubmitContext, SubmitSection, TextField, useApiForm } from "@/components/form";
import { Button, Notice, Text } from "@/components/ui";
import { callApi } from "@/services/api/call-api";
import { useApiQuery } from "@/services/api/queries";
import { useSessionStore } from "@/store/session-store";
import { AuthLayout } from "../components/auth-layout";
import { useLeaveScreen } from "../hooks/use-leave-screen";

export default function ForgotPasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const tenant = useSessionStore((state) => state.tenant);
  const leaveScreen = useLeaveScreen();
  const isMailEnabled = useApiQuery(authEndpoints.getOptions, {}).data?.mailEnabled ?? true;
  const [isRequested, setRequested] = useState(false);
  const form = useApiForm({
    schema: authEndpoints.requestPasswordReset.body,
    defaultValues: { companyCode: tenant?.code },
    onSubmit: (body) => callApi(authEndpoints.requestPasswordReset, { body }),
    onSuccess: () => setRequested(true),
  });

  return (
    <AuthLayout title={t("auth.resetTitle")}>
      {!isMailEnabled && <Notice tone="warning" message={t("auth.resetWithoutMail")} />}
      {isRequested && (
        <Notice
          tone="success"
          icon="mail-outline"
          message={t("auth.resetRequested", { email: form.getValues("email") })}
        />
      )}
      {isMailEnabled && !isRequested && (
        <SubmitContext value={form.submit}>
          <Text>{t("auth.resetInstructions")}</Text>
          {!tenant && <TextField control={form.control} name="companyCode" kind="code" label={t("auth.companyCode")} />}
          <TextField
            control={form.control}
            name="email"
            kind="email"
            autoComplete="username"
            autoFocus
            label={t("fields.email")}
          />
          <SubmitSection form={form} submitLabel={t("auth.sendResetLink")} />
        </SubmitContext>
      )}
      <Button variant="plain" label={t("auth.goToStart")} onPress={leaveScreen} />
    </AuthLayout>
  );
}
