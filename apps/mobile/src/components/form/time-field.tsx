import { parseTime } from "@traslia/shared/domain/input/parse-date";
import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import type { FieldProps } from "./field-frame";
import { PickerInput } from "./picker-input";
import { useParsedField } from "./use-parsed-field";

/** Holds a wall-clock time, `HH:mm`. */
export function TimeField<Values extends FieldValues>({ control, name, ...props }: FieldProps<Values>): ReactNode {
  const { inputRef, draft, error, setDraft, normalizeDraft } = useParsedField<Values, string, string>(
    { control, name },
    { parseDraft: (text) => (text.trim() ? parseTime(text) : null), formatValue: (time) => time ?? "" },
  );
  return (
    <PickerInput
      {...props}
      mode="time"
      ref={inputRef}
      value={draft}
      onChangeText={setDraft}
      onBlur={normalizeDraft}
      error={error}
    />
  );
}
