import { certificateEndpoints } from "@traslia/shared/contract/certificate";
import type { LocalFile } from "@traslia/shared/contract/core/binary";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FormDialog, PasswordField, useApiForm } from "@/components/form";
import { Notice, Text } from "@/components/ui";
import { mutateApi } from "@/services/api/call-api";

type Props = { file: LocalFile; onDismiss: () => void };

export function UploadCertificateDialog({ file, onDismiss }: Props): ReactNode {
  const { t } = useTranslation();
  const form = useApiForm({
    schema: certificateEndpoints.upload.body,
    defaultValues: { file },
    onSubmit: ({ password }) => mutateApi(certificateEndpoints.upload, { body: { file, password } }),
    onSuccess: onDismiss,
  });
  const fileError = form.formState.errors.file?.message;
  return (
    <FormDialog form={form} title={t("certificate.title")} submitLabel={t("certificate.install")} onDismiss={onDismiss}>
      <Text variant="strong">{file.name}</Text>
      {fileError !== undefined && <Notice tone="error" message={fileError} />}
      <PasswordField
        control={form.control}
        name="password"
        autoComplete="off"
        label={t("certificate.password")}
        hint={t("certificate.passwordHint")}
      />
    </FormDialog>
  );
}
