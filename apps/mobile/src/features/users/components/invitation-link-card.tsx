import type { InvitedUser } from "@traslia/shared/contract/users";
import { setStringAsync } from "expo-clipboard";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, Share } from "react-native";
import { FieldRow } from "@/components/form";
import { Button, Card, Text } from "@/components/ui";
import { useAction } from "@/hooks/use-action";
import { useFormatter } from "@/services/i18n/use-formatter";
import { showToast } from "@/store/feedback-store";
import { useSessionUser } from "@/store/session-store";

type Props = { user: InvitedUser };

export function InvitationLinkCard({ user: { name, invitation } }: Props): ReactNode {
  const { t } = useTranslation();
  const { company } = useSessionUser();
  const { formatDateTime } = useFormatter();
  const isSharingAvailable = Platform.OS !== "web" || "share" in navigator;
  const copy = useAction(async () =>
    showToast(t((await setStringAsync(invitation.url)) ? "users.linkCopied" : "users.linkNotCopied")),
  );

  function shareLink(): void {
    // Browsers reject the promise when the user closes the share sheet.
    Share.share({ message: t("users.shareMessage", { companyName: company.name, url: invitation.url }) }).catch(
      () => undefined,
    );
  }

  return (
    <Card title={t("users.invitationLink")} icon="link-outline">
      <Text>{t("users.invitationInstructions", { name, expiry: formatDateTime(invitation.expiresAt) })}</Text>
      <Text selectable variant="detail">
        {invitation.url}
      </Text>
      <FieldRow>
        <Button variant="primary" icon="copy-outline" label={t("users.copyLink")} onPress={copy.run} />
        {isSharingAvailable && <Button icon="share-outline" label={t("common.share")} onPress={shareLink} />}
      </FieldRow>
    </Card>
  );
}
