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

const SELECTABLE_ROLES = ["driver", "dispatcher", "admin"] as const;

type Props = { control: Control<EndpointRequest<typeof userEndpoints.invite>["body"]> };

export function UserFields({ control }: Props): ReactNode {
  const { t } = useTranslation();
  const [role, driverId] = useWatch({ control, name: ["role", "driverId"] });
  const driverOptions = toRecordOptions(useApiList(driverEndpoints.list).data, driverId, ({ name }) => ({
    label: name,
  }));
  const roleOptions = SELECTABLE_ROLES.map((value) => ({ value, label: t(`users.roles.${value}`) }));

  return (
    <Card>
      <SelectField
        isSegmented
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
      <TextField control={control} name="name" kind="name" label={t("fields.name")} />
      <TextField control={control} name="email" kind="email" label={t("fields.email")} />
      <TextField control={control} name="phone" kind="phone" label={t("fields.phone")} />
    </Card>
  );
}
