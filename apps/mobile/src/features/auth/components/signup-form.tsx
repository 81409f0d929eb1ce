import { signupEndpoints } from "@traslia/shared/contract/signup";
import { DEFAULT_TIME_ZONE } from "@traslia/shared/domain/time/local-time";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SubmitContext, SubmitSection, TextField, useApiForm } from "@/components/form";
import { TimeZoneField } from "@/components/form/time-zone-field";
import { callApi } from "@/services/api/call-api";
import { signIn } from "@/services/session/sign-in";
import { NewPasswordField } from "./new-password-field";

export function SignupForm(): ReactNode {
  const { t } = useTranslation();
  const form = useApiForm({
    schema: signupEndpoints.create.body,
    defaultValues: { timeZone: DEFAULT_TIME_ZONE },
    onSubmit: (values) => signIn((transport) => callApi(signupEndpoints.create, { body: { ...values, ...transport } })),
  });
  const { control } = form;

  return (
    <SubmitContext value={form.submit}>
      <TextField control={control} name="name" kind="name" autoFocus label={t("settings.legalName")} />
      <TextField control={control} name="taxId" kind="code" label={t("fields.taxId")} />
      <TextField
        control={control}
        name="code"
        kind="code"
        label={t("auth.companyCode")}
        hint={t("auth.signupCodeHint")}
      />
      <TimeZoneField control={control} name="timeZone" />
      <TextField control={control} name="adminName" kind="name" autoComplete="name" label={t("auth.adminName")} />
      <TextField control={control} name="adminEmail" kind="email" autoComplete="username" label={t("fields.email")} />
      <NewPasswordField control={control} name="adminPassword" label={t("auth.password")} />
      <SubmitSection form={form} submitLabel={t("auth.createCompany")} />
    </SubmitContext>
  );
}
