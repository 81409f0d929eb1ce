import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { NEW_RECORD_ID, RecordListScreen } from "@/components/records";
import { joinParts } from "@/components/ui";
import { useOpenScreen } from "@/navigation/use-open-screen";
import { AccountStatusBadge } from "../components/account-status-badge";
import { useUsers } from "../hooks/use-users";

export function UsersScreen(): ReactNode {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  return (
    <RecordListScreen
      query={useUsers()}
      icon="key-outline"
      texts={t("users.list", { returnObjects: true })}
      onOpen={(id) => (id === NEW_RECORD_ID ? openScreen("InviteUser") : openScreen("User", { id }))}
      getSearchValues={({ name, email }) => [name, email]}
      getCardContent={(user) => ({
        title: user.name,
        subtitle: joinParts(t(`users.roles.${user.role}`), user.email),
        accessory: <AccountStatusBadge user={user} />,
      })}
    />
  );
}
