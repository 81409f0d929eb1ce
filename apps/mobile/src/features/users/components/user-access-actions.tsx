import { userEndpoints, type InvitedUser, type User } from "@traslia/shared/contract/users";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui";
import { useAction } from "@/hooks/use-action";
import { mutateApi } from "@/services/api/call-api";
import { InvitationLinkCard } from "./invitation-link-card";

type Props = { user: User };

export function UserAccessActions({ user }: Props): ReactNode {
  const { t } = useTranslation();
  const [invitedUser, setInvitedUser] = useState<InvitedUser>();
  const params = { id: user.id };
  const renewal = useAction(async () => setInvitedUser(await mutateApi(userEndpoints.renewInvitation, { params })));
  const activation = useAction(() => mutateApi(userEndpoints.update, { params, body: { active: !user.active } }));

  return (
    <>
      {invitedUser && <InvitationLinkCard user={invitedUser} />}
      {user.active && !user.activatedAt && (
        <Button
          icon="link-outline"
          label={t("users.renewInvitation")}
          isLoading={renewal.isPending}
          onPress={renewal.run}
        />
      )}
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
