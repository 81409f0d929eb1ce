import { use, type ReactNode } from "react";
import { TextInput, type TextInputProps } from "../ui/text-input";
import { FieldFrame } from "./field-frame";
import { SubmitContext } from "./submit-context";

type Props = TextInputProps & { hint?: string; error?: string; isDisabled?: boolean };

/** A labelled text input that submits its form on Enter. */
export function FormInput({ hint, error, isDisabled, ...props }: Props): ReactNode {
  const submit = use(SubmitContext);
  return (
    <FieldFrame label={props.label} hint={hint} error={error}>
      <TextInput
        readOnly={isDisabled}
        isInvalid={Boolean(error)}
        onSubmitEditing={props.multiline ? undefined : submit}
        {...props}
      />
    </FieldFrame>
  );
}
