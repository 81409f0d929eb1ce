import { useState, type ReactNode } from "react";
import type { Option } from "../ui";
import { OptionDialog } from "./option-dialog";
import { SelectButton } from "./select-button";

type Props<Value> = {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
  isInvalid?: boolean;
};

export function Select<Value>({ label, options, value, onChange, isDisabled, isInvalid }: Props<Value>): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const valueLabel = options.find((option) => option.value === value)?.label;

  function selectValue(nextValue: Value): void {
    setOpen(false);
    onChange(nextValue);
  }

  return (
    <>
      <SelectButton
        label={label}
        valueLabel={valueLabel}
        isEmpty={value === null}
        isDisabled={isDisabled}
        isInvalid={isInvalid}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <OptionDialog
          title={label}
          options={options}
          value={value}
          onSelect={selectValue}
          onDismiss={() => setOpen(false)}
        />
      )}
    </>
  );
}
