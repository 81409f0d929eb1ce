import { SERVICE_OUTCOMES } from "@traslia/shared/contract/service-results";
import type { ReactNode } from "react";
import type { Control, FieldValues, Path } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { NumberField, SelectField } from "@/components/form";
import { KmField } from "./km-field";

type Props<Values extends FieldValues> = {
  /** Of a form with the fields of `closingShape`. */
  control: Control<Values>;
  hasCollection: boolean;
  endKmHint?: string;
  collectionHint?: string;
  onSelectOutcome?: (outcome: unknown) => void;
};

export function ClosingFields<Values extends FieldValues>(props: Props<Values>): ReactNode {
  const { control, hasCollection, endKmHint, collectionHint, onSelectOutcome } = props;
  const { t } = useTranslation();
  return (
    <>
      <KmField control={control} name="endKm" hint={endKmHint} />
      <SelectField
        isSegmented
        control={control}
        name={"outcome" as Path<Values>}
        label={t("services.fields.outcome")}
        options={SERVICE_OUTCOMES.map((value) => ({ value, label: t(`services.outcomes.${value}`) }))}
        onSelect={onSelectOutcome}
      />
      {hasCollection && (
        <NumberField
          isDecimal
          control={control}
          name={"collectedAmount" as Path<Values>}
          unit="€"
          label={t("services.fields.collectedAmount")}
          hint={collectionHint}
        />
      )}
    </>
  );
}
