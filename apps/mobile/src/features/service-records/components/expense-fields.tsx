import { EXPENSE_CATEGORIES, EXPENSE_PAYERS } from "@traslia/shared/contract/expenses";
import type { ReactNode } from "react";
import type { Control, FieldValues, Path } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { NumberField, SelectField, TextField } from "@/components/form";

type Props<Values extends FieldValues> = {
  /** Of a form with the fields of `newExpenseShape`. */
  control: Control<Values>;
};

export function ExpenseFields<Values extends FieldValues>({ control }: Props<Values>): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SelectField
        isSegmented
        control={control}
        name={"category" as Path<Values>}
        label={t("services.fields.category")}
        options={EXPENSE_CATEGORIES.map((value) => ({ value, label: t(`services.expenseCategories.${value}`) }))}
      />
      <NumberField
        isDecimal
        control={control}
        name={"amount" as Path<Values>}
        unit="€"
        label={t("services.fields.amount")}
      />
      <SelectField
        isSegmented
        control={control}
        name={"paidBy" as Path<Values>}
        label={t("services.fields.paidBy")}
        options={EXPENSE_PAYERS.map((value) => ({ value, label: t(`services.expensePayers.${value}`) }))}
      />
      <TextField control={control} name={"description" as Path<Values>} label={t("serviceRecords.description")} />
    </>
  );
}
