import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { RecordSelectField, type RecordFieldProps } from "@/components/records/record-select-field";
import { useZones } from "../hooks/use-zones";
import { NewZoneDialog } from "./new-zone-dialog";

export function ZoneSelectField<Values extends FieldValues>(props: RecordFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  return (
    <RecordSelectField
      label={t("tariffs.zone")}
      {...props}
      records={useZones().data?.map((zone) => ({ ...zone, active: true }))}
      addLabel={t("tariffs.lists.zones.add")}
      CreationDialog={NewZoneDialog}
    />
  );
}
