import { userEndpoints, type InvitedUser } from "@traslia/shared/contract/users";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CheckboxField, FormScreen, useApiForm } from "@/components/form";
import { Screen } from "@/components/ui";
import { mutateApi } from "@/services/api/call-api";
import { useLanguage } from "@/services/i18n/use-language";
import { InvitationLinkCard } from "../components/invitation-link-card";
import { UserFields } from "../components/user-fields";
import { useMailEnabled } from "../hooks/use-mail-enabled";

type Props = { driverId?: string; name?: string };

export function InviteUserScreen({ driverId, name }: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const isMailEnabled = useMailEnabled();
  const [invitedUser, setInvitedUser] = useState<InvitedUser>();
  const form = useApiForm({
    schema: userEndpoints.invite.body,
    defaultValues: { sendEmail: true, language, role: "driver", driverId, name },
    onSubmit: (values, id) =>
      mutateApi(userEndpoints.invite, { body: { ...values, id, sendEmail: isMailEnabled && values.sendEmail } }),
    onSuccess: setInvitedUser,
  });

  return invitedUser ? (
    <Screen title={invitedUser.name} subtitle={invitedUser.email}>
      <InvitationLinkCard user={invitedUser} />
    </Screen>
  ) : (
    <FormScreen form={form} title={t("users.list.add")} submitLabel={t("users.createInvitation")}>
      <UserFields control={form.control} />
      {isMailEnabled && <CheckboxField control={form.control} name="sendEmail" label={t("users.sendEmail")} />}
    </FormScreen>
  );
}
