import { userEndpoints, type User } from "@traslia/shared/contract/users";
import type { ReactNode } from "react";
import { FormScreen, useRecordForm } from "@/components/form";
import { createRecordScreen, useCloseAfterSave } from "@/components/records";
import { AccountStatusBadge } from "../components/account-status-badge";
import { UserAccessActions } from "../components/user-access-actions";
import { UserFields } from "../components/user-fields";

type Props = { record: User };

function UserEditor({ record }: Props): ReactNode {
  const form = useRecordForm({
    endpoints: userEndpoints,
    schema: userEndpoints.invite.body,
    record,
    onSuccess: useCloseAfterSave(),
  });
  return (
    <FormScreen form={form} title={record.name} actions={<AccountStatusBadge user={record} />}>
      <UserFields control={form.control} />
      <UserAccessActions user={record} />
    </FormScreen>
  );
}

export const UserEditorScreen = createRecordScreen(userEndpoints.get, UserEditor);
