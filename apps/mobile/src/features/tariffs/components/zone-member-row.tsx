import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useMunicipality } from "@/components/municipalities";
import { Button, ListRow } from "@/components/ui";

/** Without `airportName`, `code` is a municipality's. */
type Props = { code: string; airportName?: string; onRemove: () => void };

export function ZoneMemberRow({ code, airportName, onRemove }: Props): ReactNode {
  const { t } = useTranslation();
  const municipality = useMunicipality(airportName ? null : code);
  const name = airportName ?? municipality?.name ?? "…";
  return (
    <ListRow
      icon={airportName ? "airplane-outline" : "location-outline"}
      title={name}
      subtitle={municipality?.province}
      accessory={
        <Button isIconOnly variant="plain" icon="close" label={t("tariffs.remove", { name })} onPress={onRemove} />
      }
    />
  );
}
