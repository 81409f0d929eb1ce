import type { ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import type { TextInputProps } from "../ui/text-input";
import type { FieldProps } from "./field-frame";
import { FormInput } from "./form-input";

const VERBATIM = { autoCapitalize: "none", autoCorrect: false } as const;

const INPUT_PROPS_BY_KIND = {
  text: {},
  name: { autoCapitalize: "words", autoCorrect: false },
  multiline: { multiline: true },
  code: { autoCapitalize: "characters", autoCorrect: false },
  email: { ...VERBATIM, inputMode: "email" },
  phone: { inputMode: "tel" },
  password: { ...VERBATIM, secureTextEntry: true },
} as const satisfies Record<string, Partial<TextInputProps>>;

type Props<Values extends FieldValues> = FieldProps<Values> &
  TextInputProps & { kind?: keyof typeof INPUT_PROPS_BY_KIND };

export function TextField<Values extends FieldValues>({
  control,
  name,
  kind = "text",
  ...props
}: Props<Values>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <FormInput
      {...INPUT_PROPS_BY_KIND[kind]}
      {...props}
      ref={ref}
      value={value ?? ""}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}
