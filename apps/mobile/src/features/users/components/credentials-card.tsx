import { userEndpoints, type PasswordLink, type User } from "@traslia/shared/contract/users";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ShareableLink } from "@/components/shareable-link";
import { Button, Card, Text } from "@/components/ui";
import { useAction } from "@/hooks/use-action";
import { mutateApi } from "@/services/api/call-api";
import { useFormatter } from "@/services/i18n/use-formatter";
import { showToast } from "@/store/feedback-store";

type Props = { user: User };

export function CredentialsCard({ user: { id, name } }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const [resetLink, setResetLink] = useState<PasswordLink>();
  const reset = useAction(async () => setResetLink(await mutateApi(userEndpoints.issueResetLink, { params: { id } })));
  const revocation = useAction(async () => {
    await mutateApi(userEndpoints.revokeSessions, { params: { id } });
    showToast(t("users.sessionsRevoked", { name }));
  });

  return (
    <Card title={t("users.credentials")} icon="key-outline">
      {resetLink ? (
        <>
          <Text>{t("users.invitationInstructions", { name, expiry: formatDateTime(resetLink.expiresAt) })}</Text>
          <ShareableLink url={resetLink.url} message={`${t("auth.resetTitle")}: ${resetLink.url}`} />
        </>
      ) : (
        <Button icon="link-outline" label={t("users.issueResetLink")} isLoading={reset.isPending} onPress={reset.run} />
      )}
      <Button
        icon="log-out-outline"
        label={t("users.revokeSessions")}
        isLoading={revocation.isPending}
        onPress={revocation.run}
      />
    </Card>
  );
}
