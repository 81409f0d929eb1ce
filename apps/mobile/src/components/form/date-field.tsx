import { parseDate } from "@traslia/shared/domain/input/parse-date";
import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { useToday } from "@/hooks/use-now";
import { useFormatter } from "@/services/i18n/use-formatter";
import type { FieldProps } from "./field-frame";
import { PickerInput } from "./picker-input";
import { useParsedField } from "./use-parsed-field";

/** Holds a calendar date, `YYYY-MM-DD`. */
export function DateField<Values extends FieldValues>({ control, name, ...props }: FieldProps<Values>): ReactNode {
  const { formatDate } = useFormatter();
  const today = useToday();
  const { inputRef, draft, error, setDraft, normalizeDraft } = useParsedField<Values, string, string>(
    { control, name },
    {
      parseDraft: (text) => (text.trim() ? parseDate(text, { today }) : null),
      formatValue: (date) => (date ? formatDate(date) : ""),
    },
  );
  return (
    <PickerInput
      {...props}
      mode="date"
      ref={inputRef}
      value={draft}
      onChangeText={setDraft}
      onBlur={normalizeDraft}
      error={error}
    />
  );
}
