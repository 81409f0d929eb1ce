import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FieldRow } from "@/components/form";
import { LanguageControl } from "@/components/language-control";
import { Button, Card, Column, joinParts, Text } from "@/components/ui";
import { useOpenScreen } from "@/navigation/use-open-screen";
import { useOutboxStore } from "@/services/outbox/outbox-store";
import { signOut } from "@/services/session/sign-out";
import { requestConfirmation } from "@/store/feedback-store";
import { useSessionUser } from "@/store/session-store";

export function AccountCard(): ReactNode {
  const { t } = useTranslation();
  const user = useSessionUser();
  const openScreen = useOpenScreen();
  const pendingCount = useOutboxStore((state) => state.entries.length);

  async function confirmSignOut(): Promise<void> {
    const warning = {
      title: t("outbox.waiting", { count: pendingCount }),
      message: t("outbox.signOutMessage"),
      confirmLabel: t("account.signOut"),
    };
    if (pendingCount === 0 || (await requestConfirmation(warning))) signOut();
  }

  return (
    <Card title={user.name} icon="person-circle-outline">
      <Column gap="none">
        <Text>{user.email}</Text>
        <Text variant="detail">
          {joinParts(t(`users.roles.${user.role}`), `${t("auth.companyCode")}: ${user.company.code}`)}
        </Text>
      </Column>
      <LanguageControl />
      <FieldRow minFieldWidth={200}>
        <Button icon="key-outline" label={t("account.changePassword")} onPress={() => openScreen("Password")} />
        <Button icon="shield-checkmark-outline" label={t("privacy.title")} onPress={() => openScreen("Privacy")} />
      </FieldRow>
      <Button icon="log-out-outline" label={t("account.signOut")} onPress={() => void confirmSignOut()} />
    </Card>
  );
}
