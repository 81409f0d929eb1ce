import { InvalidInput, type ParseResult } from "@traslia/shared/domain/input/parse-result";
import { useState } from "react";
import { useController, type FieldValues, type RefCallBack } from "react-hook-form";
import type { FieldProps } from "./field-frame";

type Codec<Value, Draft> = {
  parseDraft: (draft: Draft) => ParseResult<Value> | null;
  formatValue: (value: Value | null) => Draft;
};

type ParsedField<Value, Draft> = {
  inputRef: RefCallBack;
  /** Null while the draft is empty or unreadable. */
  value: Value | null;
  draft: Draft;
  error: string | undefined;
  setDraft: (draft: Draft, value?: Value) => void;
  /** Rewrites a readable draft in its standard form. */
  normalizeDraft: () => void;
};

/** Keeps what the user types, while the form holds its parsed value, null, or an `InvalidInput`. */
export function useParsedField<Values extends FieldValues, Value, Draft>(
  { control, name }: Pick<FieldProps<Values>, "control" | "name">,
  { parseDraft, formatValue }: Codec<Value, Draft>,
): ParsedField<Value, Draft> {
  const {
    field: { ref: inputRef, value: fieldValue, onChange },
    fieldState,
  } = useController({ control, name });
  const [edit, setEdit] = useState<{ draft: Draft; result: ParseResult<Value> | null }>();
  const result = (fieldValue ?? null) as ParseResult<Value> | null;
  const isInvalid = result instanceof InvalidInput;
  const value = isInvalid ? null : result;

  return {
    inputRef,
    value,
    // A value that the form received from elsewhere replaces the draft.
    draft: edit && (isInvalid || edit.result === result) ? edit.draft : formatValue(value),
    error: fieldState.error?.message,
    setDraft(draft, knownValue) {
      const nextResult = knownValue ?? parseDraft(draft);
      setEdit({ draft, result: nextResult });
      onChange(nextResult);
    },
    normalizeDraft() {
      if (!isInvalid) setEdit(undefined);
    },
  };
}
