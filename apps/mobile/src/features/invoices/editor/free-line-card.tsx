import type { newInvoiceSchema } from "@traslia/shared/contract/invoices";
import type { ReactNode } from "react";
import { useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { z } from "zod";
import { FieldRow, NumberField, PriceField, TextField } from "@/components/form";
import { Button, Card } from "@/components/ui";

type Props = {
  control: Control<z.input<typeof newInvoiceSchema>>;
  index: number;
  taxName: string;
  onRemove?: () => void;
};

export function FreeLineCard({ control, index, taxName, onRemove }: Props): ReactNode {
  const { t } = useTranslation();
  const vatRate = useWatch({ control, name: `lines.${index}.vatRate` });
  return (
    <Card
      title={t("invoices.line", { number: index + 1 })}
      accessory={
        onRemove && (
          <Button isIconOnly variant="plain" icon="trash-outline" label={t("invoices.removeLine")} onPress={onRemove} />
        )
      }
    >
      <TextField control={control} name={`lines.${index}.concept`} label={t("invoices.concept")} />
      <FieldRow>
        <NumberField control={control} name={`lines.${index}.qty`} isDecimal label={t("invoices.qty")} />
        <NumberField control={control} name={`lines.${index}.vatRate`} isDecimal unit="%" label={taxName} />
      </FieldRow>
      <PriceField
        control={control}
        name={`lines.${index}.unitPrice`}
        vatRate={Math.max(Number(vatRate) || 0, 0)}
        label={t("fields.price")}
      />
    </Card>
  );
}
