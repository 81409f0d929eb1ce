import { useState, type ComponentType, type ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { SelectField } from "../form";
import type { FieldProps } from "../form/field-frame";
import { toRecordOptions } from "./record-options";
import { Button } from "../ui";

export type CreationDialogProps = { onCreate: (record: { id: string }) => void; onDismiss: () => void };

export type RecordFieldProps<Values extends FieldValues> = Omit<FieldProps<Values>, "label"> & {
  label?: string;
  /** Adds a first option that sets the field to null. */
  emptyLabel?: string;
};

type Props<Values extends FieldValues> = RecordFieldProps<Values> & {
  label: string;
  addLabel: string;
  records: { id: string; active: boolean; name: string; taxId?: string | null }[] | undefined;
  CreationDialog: ComponentType<CreationDialogProps>;
};

/** Selects one of `records`, or creates one without leaving the editor. */
export function RecordSelectField<Values extends FieldValues>({
  records,
  addLabel,
  CreationDialog,
  ...props
}: Props<Values>): ReactNode {
  const [isCreating, setCreating] = useState(false);
  const { value, onChange } = useController({ control: props.control, name: props.name }).field;

  function selectCreatedRecord({ id }: { id: string }): void {
    onChange(id);
    setCreating(false);
  }

  return (
    <>
      <SelectField
        {...props}
        options={toRecordOptions(records, value, ({ name, taxId }) => ({ label: name, description: taxId }))}
        accessory={
          !props.isDisabled && <Button isIconOnly icon="add" label={addLabel} onPress={() => setCreating(true)} />
        }
      />
      {isCreating && <CreationDialog onCreate={selectCreatedRecord} onDismiss={() => setCreating(false)} />}
    </>
  );
}
