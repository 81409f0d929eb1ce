import type { Driver } from "@traslia/shared/contract/drivers";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card, ListRow } from "@/components/ui";
import { useOpenScreen } from "@/navigation/use-open-screen";
import { useUsers } from "../hooks/use-users";
import { AccountStatusBadge } from "./account-status-badge";

type Props = { driver: Driver };

export function DriverAccountCard({ driver }: Props): ReactNode {
  const { t } = useTranslation();
  const { data: users } = useUsers();
  const openScreen = useOpenScreen();
  if (!users) return null;

  const user = users.find(({ driverId }) => driverId === driver.id);
  return (
    <Card isFlush title={t("users.appAccess")} icon="phone-portrait-outline">
      {user ? (
        <ListRow
          title={user.email}
          accessory={<AccountStatusBadge user={user} />}
          onPress={() => openScreen("User", { id: user.id })}
        />
      ) : (
        <ListRow
          title={t("users.inviteDriver")}
          subtitle={t("users.inviteDriverHint")}
          onPress={() => openScreen("InviteUser", { driverId: driver.id, name: driver.name })}
        />
      )}
    </Card>
  );
}
