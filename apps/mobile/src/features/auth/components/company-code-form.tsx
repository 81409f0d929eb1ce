import { authEndpoints, type Tenant } from "@traslia/shared/contract/auth";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SubmitContext } from "@/components/form/submit-context";
import { SubmitSection } from "@/components/form/submit-section";
import { TextField } from "@/components/form/text-field";
import { useApiForm } from "@/components/form/use-api-form";
import { Button } from "@/components/ui";
import { useOpenScreen } from "@/navigation/use-open-screen";
import { callApi } from "@/services/api/call-api";
import { useApiQuery } from "@/services/api/queries";
import { AuthLayout } from "./auth-layout";

type Props = { defaultCode?: string; onSelect: (tenant: Tenant) => void };

export function CompanyCodeForm({ defaultCode, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const { data: options } = useApiQuery(authEndpoints.getOptions, {});
  const form = useApiForm({
    schema: authEndpoints.getTenant.params,
    defaultValues: { code: defaultCode },
    onSubmit: (params) => callApi(authEndpoints.getTenant, { params }),
    onSuccess: onSelect,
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
      {options?.signupEnabled && (
        <Button variant="plain" label={t("auth.signupTitle")} onPress={() => openScreen("Signup")} />
      )}
    </AuthLayout>
  );
}
