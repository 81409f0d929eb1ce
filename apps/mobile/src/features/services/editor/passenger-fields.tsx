import type { ReactNode } from "react";
import { useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FieldRow, NumberField, TextField } from "@/components/form";
import { Button, Card, Column } from "@/components/ui";
import { NEW_PASSENGER, type SectionProps } from "./service-form";

export function PassengerFields({ form: { control } }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: "passengers" });
  return (
    <Card
      title={t("services.fields.passengers")}
      icon="people-outline"
      accessory={
        <Button
          isIconOnly
          variant="plain"
          icon="person-add-outline"
          label={t("services.addPassenger")}
          onPress={() => append(NEW_PASSENGER)}
        />
      }
    >
      {fields.map(({ id }, index) => (
        <Column key={id}>
          <TextField
            control={control}
            name={`passengers.${index}.name`}
            kind="name"
            label={t("services.passengerName")}
          />
          <FieldRow>
            <TextField control={control} name={`passengers.${index}.phone`} kind="phone" label={t("fields.phone")} />
            <NumberField control={control} name={`passengers.${index}.count`} label={t("services.passengerCount")} />
          </FieldRow>
          {fields.length > 1 && (
            <Button
              variant="plain"
              icon="person-remove-outline"
              label={t("services.removePassenger")}
              onPress={() => remove(index)}
            />
          )}
        </Column>
      ))}
      <FieldRow>
        <NumberField control={control} name="luggageCount" label={t("services.fields.luggageCount")} />
        <NumberField control={control} name="childSeatCount" label={t("services.fields.childSeatCount")} />
      </FieldRow>
      <TextField control={control} name="notes" kind="multiline" label={t("services.fields.notes")} />
    </Card>
  );
}
