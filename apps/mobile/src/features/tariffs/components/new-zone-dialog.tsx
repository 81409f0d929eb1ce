import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FormDialog } from "@/components/form";
import type { CreationDialogProps } from "@/components/records/record-select-field";
import { useZoneForm } from "../hooks/use-zones";
import { ZoneFields } from "./zone-fields";

export function NewZoneDialog({ onCreate, onDismiss }: CreationDialogProps): ReactNode {
  const { t } = useTranslation();
  const form = useZoneForm(undefined, onCreate);
  return (
    <FormDialog form={form} title={t("tariffs.lists.zones.add")} onDismiss={onDismiss}>
      <ZoneFields form={form} />
    </FormDialog>
  );
}
