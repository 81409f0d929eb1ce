import { accountEndpoints } from "@traslia/shared/contract/account";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FormScreen, PasswordField, useApiForm } from "@/components/form";
import { useCloseAfterSave } from "@/components/records";
import { Card, Text } from "@/components/ui";
import { NewPasswordField } from "@/features/auth";
import { callApi } from "@/services/api/call-api";

export function PasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const form = useApiForm({
    schema: accountEndpoints.changePassword.body,
    onSubmit: (body) => callApi(accountEndpoints.changePassword, { body }),
    onSuccess: useCloseAfterSave(),
  });
  return (
    <FormScreen form={form} title={t("account.changePassword")}>
      <Card>
        <PasswordField
          control={form.control}
          name="currentPassword"
          autoComplete="current-password"
          label={t("account.currentPassword")}
          hint={t("account.currentPasswordHint")}
        />
        <NewPasswordField control={form.control} name="password" label={t("account.newPassword")} />
        <Text variant="detail">{t("account.otherSessionsHint")}</Text>
      </Card>
    </FormScreen>
  );
}
