import { userEndpoints, type User } from "@traslia/shared/contract/users";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui";
import { useAction } from "@/hooks/use-action";
import { mutateApi } from "@/services/api/call-api";
import { CredentialsCard } from "./credentials-card";
import { PendingInvitationCard } from "./pending-invitation-card";
import { PersonalDataCard } from "./personal-data-card";

type Props = { user: User };

export function UserAccessActions({ user }: Props): ReactNode {
  const { t } = useTranslation();
  const activation = useAction(() =>
    mutateApi(userEndpoints.update, { params: { id: user.id }, body: { active: !user.active } }),
  );

  return (
    <>
      {user.active && (user.activatedAt ? <CredentialsCard user={user} /> : <PendingInvitationCard user={user} />)}
      <PersonalDataCard user={user} />
      <Button
        variant={user.active ? "danger" : "secondary"}
        icon="power-outline"
        label={t(user.active ? "users.deactivate" : "users.reactivate")}
        isLoading={activation.isPending}
        onPress={activation.run}
      />
    </>
  );
}
