import { ssoEndpoints, type SsoSettings } from "@traslia/shared/contract/sso";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ShareableLink } from "@/components/shareable-link";
import { FormScreen, PasswordField, TextField, useApiForm } from "@/components/form";
import { useCloseAfterSave } from "@/components/records";
import { Button, Card, StatusBadge, Text } from "@/components/ui";
import { useAction } from "@/hooks/use-action";
import { mutateApi } from "@/services/api/call-api";
import { requestConfirmation } from "@/store/feedback-store";

const VERBATIM_INPUT = { autoCapitalize: "none", autoCorrect: false } as const;

type Props = { settings: SsoSettings };

export function SsoSettingsForm({ settings: { connection, callbackUrl } }: Props): ReactNode {
  const { t } = useTranslation();
  const closeAfterSave = useCloseAfterSave();
  const form = useApiForm({
    schema: ssoEndpoints.saveSettings.body,
    defaultValues: connection ?? undefined,
    onSubmit: (body) => mutateApi(ssoEndpoints.saveSettings, { body }),
    onSuccess: closeAfterSave,
  });
  const removal = useAction(async () => {
    const warning = { title: t("sso.disableTitle"), message: t("sso.disableMessage"), confirmLabel: t("sso.disable") };
    if (!(await requestConfirmation({ ...warning, isDestructive: true }))) return;
    await mutateApi(ssoEndpoints.removeSettings, {});
    closeAfterSave();
  });

  return (
    <FormScreen
      form={form}
      title={t("sso.title")}
      actions={
        <StatusBadge tone={connection ? "success" : "neutral"} label={t(connection ? "sso.enabled" : "sso.disabled")} />
      }
    >
      <Card title={t("sso.registration")} icon="link-outline">
        <Text>{t("sso.registrationHint")}</Text>
        <ShareableLink url={callbackUrl} />
        <Text variant="detail">{t("sso.entraHint")}</Text>
      </Card>
      <Card title={t("sso.provider")} icon="key-outline">
        <TextField
          {...VERBATIM_INPUT}
          control={form.control}
          name="issuer"
          inputMode="url"
          label={t("sso.issuer")}
          hint={t("sso.issuerHint")}
        />
        <TextField {...VERBATIM_INPUT} control={form.control} name="clientId" label={t("sso.clientId")} />
        <PasswordField
          control={form.control}
          name="clientSecret"
          autoComplete="new-password"
          label={t("sso.clientSecret")}
          hint={connection ? t("sso.clientSecretHint") : undefined}
        />
        <Text variant="detail">{t("sso.accessHint")}</Text>
      </Card>
      {connection && (
        <Button
          variant="danger"
          icon="power-outline"
          label={t("sso.disable")}
          isLoading={removal.isPending}
          onPress={removal.run}
        />
      )}
    </FormScreen>
  );
}
