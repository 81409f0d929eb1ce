import { agencyUserEndpoints } from "@traslia/shared/contract/agency-users";
import type { User } from "@traslia/shared/contract/users";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QueryBoundary } from "@/components/feedback";
import { Card, ListRow } from "@/components/ui";
import { usePermission } from "@/hooks/use-permission";
import { useOpenScreen } from "@/navigation/use-open-screen";
import { useApiList } from "@/services/api/queries";
import { AccountStatusBadge } from "./account-status-badge";

type Props = { agencyId: string };

export function AgencyUsersCard({ agencyId }: Props): ReactNode {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const canManageUsers = usePermission("users:manage");
  const query = useApiList(agencyUserEndpoints.list, { params: { id: agencyId } });

  /** A dispatcher can only repeat a pending invitation. */
  function getPressHandler({ id, name, email, active, activatedAt }: User): (() => void) | undefined {
    if (canManageUsers) return () => openScreen("User", { id });
    return active && !activatedAt ? () => openScreen("InviteAgencyUser", { agencyId, name, email }) : undefined;
  }

  return (
    <Card isFlush title={t("requests.access.title")} icon="key-outline">
      <QueryBoundary query={query}>
        {(users) =>
          users.map((user) => (
            <ListRow
              key={user.id}
              title={user.name}
              subtitle={user.email}
              accessory={<AccountStatusBadge user={user} />}
              onPress={getPressHandler(user)}
            />
          ))
        }
      </QueryBoundary>
      <ListRow
        icon="person-add-outline"
        title={t("requests.access.invite")}
        subtitle={t("requests.access.hint")}
        onPress={() => openScreen("InviteAgencyUser", { agencyId })}
      />
    </Card>
  );
}
