import { userEndpoints, type InvitedUser, type User } from "@traslia/shared/contract/users";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, Card, Text } from "@/components/ui";
import { useAction } from "@/hooks/use-action";
import { mutateApi } from "@/services/api/call-api";
import { useMailEnabled } from "../hooks/use-mail-enabled";
import { InvitationLinkCard } from "./invitation-link-card";

type Props = { user: User };

export function PendingInvitationCard({ user }: Props): ReactNode {
  const { t } = useTranslation();
  const isMailEnabled = useMailEnabled();
  const [invitedUser, setInvitedUser] = useState<InvitedUser>();

  async function renewInvitation(sendEmail: boolean): Promise<void> {
    setInvitedUser(await mutateApi(userEndpoints.renewInvitation, { params: { id: user.id }, body: { sendEmail } }));
  }
  const emailRenewal = useAction(() => renewInvitation(true));
  const linkRenewal = useAction(() => renewInvitation(false));

  if (invitedUser) return <InvitationLinkCard user={invitedUser} />;
  return (
    <Card title={t("users.pendingInvitation")} icon="mail-outline">
      <Text variant="detail">{t("users.pendingInvitationHint")}</Text>
      {isMailEnabled && (
        <Button
          icon="mail-outline"
          label={t("users.resendInvitation")}
          isLoading={emailRenewal.isPending}
          onPress={emailRenewal.run}
        />
      )}
      <Button
        icon="link-outline"
        label={t("users.renewInvitation")}
        isLoading={linkRenewal.isPending}
        onPress={linkRenewal.run}
      />
    </Card>
  );
}
