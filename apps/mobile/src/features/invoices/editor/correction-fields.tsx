import type { Invoice, rectificationSchema } from "@traslia/shared/contract/invoices";
import type { ReactNode } from "react";
import { useFieldArray, useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { z } from "zod";
import { FieldRow, NumberField, PriceField, Select } from "@/components/form";
import { Button, Card, joinParts, Text } from "@/components/ui";
import { useFormatter } from "@/services/i18n/use-formatter";

type Props = { control: Control<z.input<typeof rectificationSchema>>; invoice: Invoice };

export function CorrectionFields({ control, invoice }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormatter();
  const { fields, append, remove } = useFieldArray({ control, name: "corrections" });
  const corrections = useWatch({ control, name: "corrections" });
  const lines = invoice.correctedLines ?? invoice.lines;
  const lineOptions = lines
    .map(({ concept, serviceDate, amountInclVat }, index) => ({
      value: index,
      label: `${index + 1}. ${concept}`,
      description: joinParts(serviceDate && formatDate(serviceDate), formatAmount(amountInclVat)),
    }))
    .filter(({ value }) => !fields.some(({ lineIndex }) => lineIndex === value));

  return (
    <>
      {fields.map(({ id, lineIndex }, index) => (
        <Card
          key={id}
          title={t("invoices.line", { number: lineIndex + 1 })}
          accessory={
            <Button
              isIconOnly
              variant="plain"
              icon="trash-outline"
              label={t("invoices.removeLine")}
              onPress={() => remove(index)}
            />
          }
        >
          <Text>{lines[lineIndex]!.concept}</Text>
          <FieldRow>
            {!lines[lineIndex]!.serviceId && (
              <NumberField control={control} name={`corrections.${index}.qty`} isDecimal label={t("invoices.qty")} />
            )}
            <NumberField
              control={control}
              name={`corrections.${index}.vatRate`}
              isDecimal
              unit="%"
              label={t(`invoices.taxTypes.${invoice.taxType}`)}
            />
          </FieldRow>
          <PriceField
            control={control}
            name={`corrections.${index}.unitPrice`}
            vatRate={Math.max(Number(corrections?.[index]?.vatRate) || 0, 0)}
            label={t("fields.price")}
            hint={t("invoices.correctPriceHint")}
          />
        </Card>
      ))}
      {lineOptions.length > 0 && (
        <Card title={t("invoices.lineToCorrect")}>
          <Select<number | null>
            label={t("invoices.lineToCorrect")}
            options={lineOptions}
            value={null}
            onChange={(lineIndex) => append({ ...lines[lineIndex!]!, lineIndex: lineIndex! }, { shouldFocus: false })}
          />
        </Card>
      )}
    </>
  );
}
