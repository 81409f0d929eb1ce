import { agencyEndpoints } from "@traslia/shared/contract/agencies";
import { agencyUserEndpoints } from "@traslia/shared/contract/agency-users";
import type { InvitedUser } from "@traslia/shared/contract/users";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CheckboxField, FormScreen, TextField, useApiForm } from "@/components/form";
import { Card, Screen } from "@/components/ui";
import { mutateApi } from "@/services/api/call-api";
import { useApiQuery } from "@/services/api/queries";
import { useLanguage } from "@/services/i18n/use-language";
import { InvitationLinkCard } from "../components/invitation-link-card";
import { useMailEnabled } from "../hooks/use-mail-enabled";

type Props = { agencyId: string; name?: string; email?: string };

export function InviteAgencyUserScreen({ agencyId, name, email }: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const isMailEnabled = useMailEnabled();
  const params = { id: agencyId };
  const agencyName = useApiQuery(agencyEndpoints.get, { params }).data?.name;
  const [invitedUser, setInvitedUser] = useState<InvitedUser>();
  const form = useApiForm({
    schema: agencyUserEndpoints.invite.body,
    defaultValues: { name, email, sendEmail: true, language },
    onSubmit: (values, id) =>
      mutateApi(agencyUserEndpoints.invite, {
        params,
        body: { ...values, id, sendEmail: isMailEnabled && values.sendEmail },
      }),
    onSuccess: setInvitedUser,
  });

  return invitedUser ? (
    <Screen title={invitedUser.name} subtitle={agencyName}>
      <InvitationLinkCard user={invitedUser} />
    </Screen>
  ) : (
    <FormScreen
      form={form}
      title={t("requests.access.invite")}
      subtitle={agencyName}
      submitLabel={t("users.createInvitation")}
    >
      <Card>
        <TextField control={form.control} name="name" kind="name" label={t("fields.name")} />
        <TextField
          control={form.control}
          name="email"
          kind="email"
          label={t("fields.email")}
          hint={t("users.roleHints.partner")}
        />
      </Card>
      {isMailEnabled && <CheckboxField control={form.control} name="sendEmail" label={t("users.sendEmail")} />}
    </FormScreen>
  );
}
