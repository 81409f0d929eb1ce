import type { ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { Column, Row, SegmentedControl, type Option } from "../ui";
import { FieldFrame, type FieldProps } from "./field-frame";
import { Select } from "./select";

type Props<Values extends FieldValues> = FieldProps<Values> & {
  options: readonly Option<unknown>[];
  /** Adds a first option that sets the field to null. */
  emptyLabel?: string;
  /** Shows a few short options side by side instead of in a dialog. */
  isSegmented?: boolean;
  onSelect?: (value: unknown) => void;
  /** Beside the control. */
  accessory?: ReactNode;
};

export function SelectField<Values extends FieldValues>({
  control,
  name,
  hint,
  options,
  emptyLabel,
  isSegmented,
  onSelect,
  accessory,
  ...props
}: Props<Values>): ReactNode {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  const Control = isSegmented ? SegmentedControl<unknown> : Select<unknown>;

  function selectValue(nextValue: unknown): void {
    onChange(nextValue);
    onSelect?.(nextValue);
  }

  return (
    <FieldFrame label={props.label} hint={hint} error={fieldState.error?.message}>
      <Row>
        <Column isFlexible>
          <Control
            {...props}
            options={emptyLabel ? [{ value: null, label: emptyLabel }, ...options] : options}
            value={value ?? null}
            onChange={selectValue}
            isInvalid={fieldState.invalid}
          />
        </Column>
        {accessory}
      </Row>
    </FieldFrame>
  );
}
