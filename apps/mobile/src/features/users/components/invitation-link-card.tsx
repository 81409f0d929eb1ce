import type { InvitedUser } from "@traslia/shared/contract/users";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ShareableLink } from "@/components/shareable-link";
import { Card, Notice, Text } from "@/components/ui";
import { useFormatter } from "@/services/i18n/use-formatter";
import { useSessionUser } from "@/store/session-store";

type Props = { user: InvitedUser };

export function InvitationLinkCard({ user: { name, email, invitation } }: Props): ReactNode {
  const { t } = useTranslation();
  const { company } = useSessionUser();
  const { url, expiresAt, isEmailed } = invitation;
  const expiry = useFormatter().formatDateTime(expiresAt);

  return (
    <Card title={t("users.invitationLink")} icon="link-outline">
      {isEmailed && <Notice tone="success" icon="mail-outline" message={t("users.invitationEmailed", { email })} />}
      <Text>{t(isEmailed ? "users.emailedInstructions" : "users.invitationInstructions", { name, expiry })}</Text>
      <ShareableLink url={url} message={t("users.shareMessage", { companyName: company.name, url })} />
    </Card>
  );
}
