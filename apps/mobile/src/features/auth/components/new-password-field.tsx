import { MIN_PASSWORD_LENGTH } from "@traslia/shared/contract/auth";
import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { PasswordField } from "@/components/form/password-field";
import type { FieldProps } from "@/components/form/field-frame";

export function NewPasswordField<Values extends FieldValues>(props: FieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  return (
    <PasswordField
      {...props}
      autoComplete="new-password"
      hint={t("auth.passwordHint", { limit: MIN_PASSWORD_LENGTH })}
    />
  );
}
