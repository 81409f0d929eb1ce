import { addressEndpoints } from "@traslia/shared/contract/addresses";
import { useState, type ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FieldRow, TextField } from "@/components/form";
import { OptionDialog } from "@/components/form/option-dialog";
import { MunicipalityDialog } from "@/components/municipalities/municipality-dialog";
import { Button, Card, Text } from "@/components/ui";
import { useApiQuery } from "@/services/api/queries";
import type { ZoneForm } from "../hooks/use-zones";
import { ZoneMemberRow } from "./zone-member-row";

type Props = { form: ZoneForm };

export function ZoneFields({ form: { control } }: Props): ReactNode {
  const { t } = useTranslation();
  const [openDialog, setOpenDialog] = useState<"airport" | "municipality">();
  const { data: airports = [] } = useApiQuery(addressEndpoints.listAirports, {}, { staleTime: Infinity });
  const fields = {
    airport: useController({ control, name: "airportCodes" }).field,
    municipality: useController({ control, name: "municipalityCodes" }).field,
  };
  const members = Object.values(fields).flatMap(({ value = [], onChange }) =>
    value.map((code) => ({ code, onRemove: () => onChange(value.filter((other) => other !== code)) })),
  );

  function addMember(code: string | null): void {
    const { value = [], onChange } = fields[openDialog!];
    onChange([...new Set([...value, code])]);
    setOpenDialog(undefined);
  }

  const dialogProps = { onSelect: addMember, onDismiss: () => setOpenDialog(undefined) };
  return (
    <>
      <TextField control={control} name="name" label={t("fields.name")} />
      <Text variant="detail">{t("tariffs.zoneHint")}</Text>
      {members.length > 0 && (
        <Card isFlush>
          {members.map((member) => (
            <ZoneMemberRow
              key={member.code}
              {...member}
              airportName={airports.find(({ code }) => code === member.code)?.address}
            />
          ))}
        </Card>
      )}
      <FieldRow minFieldWidth={180}>
        <Button
          icon="location-outline"
          label={t("tariffs.addMunicipality")}
          onPress={() => setOpenDialog("municipality")}
        />
        <Button icon="airplane-outline" label={t("tariffs.addAirport")} onPress={() => setOpenDialog("airport")} />
      </FieldRow>
      {openDialog === "municipality" && <MunicipalityDialog title={t("tariffs.addMunicipality")} {...dialogProps} />}
      {openDialog === "airport" && (
        <OptionDialog
          title={t("tariffs.addAirport")}
          options={airports.map(({ code, address }) => ({ value: code, label: address }))}
          value=""
          {...dialogProps}
        />
      )}
    </>
  );
}
