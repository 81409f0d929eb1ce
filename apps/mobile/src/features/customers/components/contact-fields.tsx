import type { ReactNode } from "react";
import type { Control, Path } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FieldRow, TextField } from "@/components/form";

type ContactValues = { email?: string | null; phone?: string | null; notes?: string | null };

type Props<Values extends ContactValues> = { control: Control<Values> };

export function ContactFields<Values extends ContactValues>({ control }: Props<Values>): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <FieldRow minFieldWidth={220}>
        <TextField control={control} name={"email" as Path<Values>} kind="email" label={t("fields.email")} />
        <TextField control={control} name={"phone" as Path<Values>} kind="phone" label={t("fields.phone")} />
      </FieldRow>
      <TextField control={control} name={"notes" as Path<Values>} kind="multiline" label={t("fields.notes")} />
    </>
  );
}
