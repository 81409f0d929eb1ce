import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { LanguageControl } from "@/components/language-control";
import { Button, Card, Column, joinParts, Text } from "@/components/ui";
import { signOut } from "@/services/session/sign-out";
import { useSessionUser } from "@/store/session-store";

export function AccountCard(): ReactNode {
  const { t } = useTranslation();
  const user = useSessionUser();
  return (
    <Card title={user.name} icon="person-circle-outline">
      <Column gap="none">
        <Text>{user.email}</Text>
        <Text variant="detail">
          {joinParts(t(`users.roles.${user.role}`), `${t("auth.companyCode")}: ${user.company.code}`)}
        </Text>
      </Column>
      <LanguageControl />
      <Button icon="log-out-outline" label={t("account.signOut")} onPress={signOut} />
    </Card>
  );
}
