import { agencyEndpoints } from "@traslia/shared/contract/agencies";
import { driverEndpoints } from "@traslia/shared/contract/drivers";
import { PARTY_TYPES } from "@traslia/shared/contract/settlements";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Select } from "@/components/form";
import { useApiList } from "@/services/api/queries";

type Props = {
  /** A party type, a party's id, or nothing for everyone. */
  value: string | undefined;
  onChange: (value: string | undefined) => void;
};

export function PartyFilter(props: Props): ReactNode {
  const { t } = useTranslation();
  const partiesByType = {
    driver: useApiList(driverEndpoints.list).data,
    agency: useApiList(agencyEndpoints.list).data,
  };
  const options = [
    { value: undefined, label: t("settlements.allParties") },
    ...PARTY_TYPES.map((type) => ({ value: type, label: t(`settlements.partyTypes.${type}`) })),
    ...PARTY_TYPES.flatMap((type) =>
      (partiesByType[type] ?? []).map(({ id, name }) => ({ value: id, label: name, description: t(`fields.${type}`) })),
    ),
  ];
  return <Select {...props} label={t("settlements.party")} options={options} />;
}
