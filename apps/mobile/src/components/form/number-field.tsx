import { parseDecimal, parseInteger } from "@traslia/shared/domain/input/parse-number";
import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { useFormatter } from "@/services/i18n/use-formatter";
import { Text } from "../ui";
import type { FieldProps } from "./field-frame";
import { FormInput } from "./form-input";
import { useParsedField } from "./use-parsed-field";

type Props<Values extends FieldValues> = FieldProps<Values> & {
  isDecimal?: boolean;
  /** Shows the full keyboard, because the iOS number pads have no minus sign. */
  isSigned?: boolean;
  /** Shown after the number, such as `€` or `km`. */
  unit?: string;
  autoFocus?: boolean;
};

export function NumberField<Values extends FieldValues>({
  control,
  name,
  isDecimal,
  isSigned,
  unit,
  ...props
}: Props<Values>): ReactNode {
  const { formatNumberInput } = useFormatter();
  const unsignedInputMode = isDecimal ? "decimal" : "numeric";
  const parseNumber = isDecimal ? parseDecimal : parseInteger;
  const { inputRef, draft, error, setDraft, normalizeDraft } = useParsedField<Values, number, string>(
    { control, name },
    {
      parseDraft: (text) => (text.trim() ? parseNumber(text) : null),
      formatValue: (value) => (value === null ? "" : formatNumberInput(value)),
    },
  );
  return (
    <FormInput
      {...props}
      ref={inputRef}
      value={draft}
      onChangeText={setDraft}
      onBlur={normalizeDraft}
      error={error}
      inputMode={isSigned ? "text" : unsignedInputMode}
      selectTextOnFocus
      accessory={unit !== undefined && <Text variant="detail">{unit}</Text>}
    />
  );
}
