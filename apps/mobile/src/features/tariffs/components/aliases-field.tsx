import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import type { FieldProps } from "@/components/form/field-frame";
import { FormInput } from "@/components/form/form-input";
import { useParsedField } from "@/components/form/use-parsed-field";

/** Holds a list of texts, typed one per line. */
export function AliasesField<Values extends FieldValues>({ control, name, ...props }: FieldProps<Values>): ReactNode {
  const { inputRef, draft, error, setDraft, normalizeDraft } = useParsedField<Values, string[], string>(
    { control, name },
    {
      parseDraft: (text) => text.split("\n").filter((line) => line.trim()),
      formatValue: (lines) => lines?.join("\n") ?? "",
    },
  );
  return (
    <FormInput
      {...props}
      multiline
      ref={inputRef}
      value={draft}
      onChangeText={setDraft}
      onBlur={normalizeDraft}
      error={error}
    />
  );
}
