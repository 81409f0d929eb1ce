import { authEndpoints } from "@traslia/shared/contract/auth";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SubmitContext, SubmitSection, TextField, useApiForm } from "@/components/form";
import { callApi } from "@/services/api/call-api";
import { useSessionStore } from "@/store/session-store";
import { AuthLayout } from "./auth-layout";

export function CompanyCodeForm(): ReactNode {
  const { t } = useTranslation();
  const form = useApiForm({
    schema: authEndpoints.getTenant.params,
    onSubmit: (params) => callApi(authEndpoints.getTenant, { params }),
    onSuccess: (tenant) => useSessionStore.setState({ tenant }),
  });

  return (
    <AuthLayout title={t("auth.companyTitle")}>
      <SubmitContext value={form.submit}>
        <TextField
          control={form.control}
          name="code"
          kind="code"
          autoFocus
          label={t("auth.companyCode")}
          hint={t("auth.companyCodeHint")}
        />
      </SubmitContext>
      <SubmitSection form={form} submitLabel={t("common.continue")} />
    </AuthLayout>
  );
}
