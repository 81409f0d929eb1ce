import { agencyEndpoints } from "@traslia/shared/contract/agencies";
import type { EndpointRequest } from "@traslia/shared/contract/core/endpoint";
import { driverEndpoints } from "@traslia/shared/contract/drivers";
import type { userEndpoints } from "@traslia/shared/contract/users";
import type { ReactNode } from "react";
import { useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { SelectField, TextField } from "@/components/form";
import { toRecordOptions } from "@/components/records";
import { Card } from "@/components/ui";
import { useApiList } from "@/services/api/queries";

const SELECTABLE_ROLES = ["driver", "dispatcher", "admin", "partner"] as const;

type Props = { control: Control<EndpointRequest<typeof userEndpoints.invite>["body"]> };

export function UserFields({ control }: Props): ReactNode {
  const { t } = useTranslation();
  const [role, driverId, agencyId] = useWatch({ control, name: ["role", "driverId", "agencyId"] });
  const driverOptions = toRecordOptions(useApiList(driverEndpoints.list).data, driverId, ({ name }) => ({
    label: name,
  }));
  const agencyOptions = toRecordOptions(useApiList(agencyEndpoints.list).data, agencyId, ({ name }) => ({
    label: name,
  }));
  const roleOptions = SELECTABLE_ROLES.map((value) => ({ value, label: t(`users.roles.${value}`) }));

  return (
    <Card>
      <SelectField
        control={control}
        name="role"
        label={t("users.role")}
        hint={t(`users.roleHints.${role}`)}
        options={roleOptions}
      />
      {role === "driver" && (
        <SelectField
          control={control}
          name="driverId"
          label={t("users.driverRecord")}
          hint={t("users.driverRecordHint")}
          options={driverOptions}
        />
      )}
      {role === "partner" && (
        <SelectField control={control} name="agencyId" label={t("fields.agency")} options={agencyOptions} />
      )}
      <TextField control={control} name="name" kind="name" label={t("fields.name")} />
      <TextField control={control} name="email" kind="email" label={t("fields.email")} />
      <TextField control={control} name="phone" kind="phone" label={t("fields.phone")} />
    </Card>
  );
}
