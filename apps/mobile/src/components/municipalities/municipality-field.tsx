import { useState, type ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { FieldFrame, type FieldProps } from "../form/field-frame";
import { SelectButton } from "../form/select-button";
import { MunicipalityDialog } from "./municipality-dialog";
import { useMunicipalityLabel } from "./use-municipalities";

type Props<Values extends FieldValues> = FieldProps<Values> & {
  /** Names the null value, and adds a button that selects it. */
  emptyLabel?: string;
};

/** The field's value is an INE code. */
export function MunicipalityField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  emptyLabel,
  isDisabled,
}: Props<Values>): ReactNode {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  const [isOpen, setOpen] = useState(false);
  const selectedLabel = useMunicipalityLabel(value) ?? "…";

  function selectCode(code: string | null): void {
    setOpen(false);
    onChange(code);
  }

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <SelectButton
        label={label}
        valueLabel={value ? selectedLabel : emptyLabel}
        isEmpty={!value}
        isDisabled={isDisabled}
        isInvalid={fieldState.invalid}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <MunicipalityDialog
          title={label}
          emptyLabel={emptyLabel}
          onSelect={selectCode}
          onDismiss={() => setOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
