import { parseDate, parseTime } from "@traslia/shared/domain/input/parse-date";
import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useToday } from "@/hooks/use-now";
import { useFormatter } from "@/services/i18n/use-formatter";
import { FormInput } from "./form-input";
import { PickerButton } from "./picker-button";

type Props = ComponentProps<typeof FormInput> & {
  mode: "date" | "time";
  value: string;
  onChangeText: (text: string) => void;
};

/** The text of a date or time, which can be typed or picked. */
export function PickerInput({ mode, ...props }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useToday();
  const parsedValue = mode === "date" ? parseDate(props.value, { today }) : parseTime(props.value);
  const pickerButton = (
    <PickerButton
      mode={mode}
      value={typeof parsedValue === "string" ? parsedValue : null}
      isDisabled={props.isDisabled}
      onPick={(value) => props.onChangeText(mode === "date" ? formatDate(value) : value)}
    />
  );
  return (
    <FormInput
      {...props}
      placeholder={t(`common.placeholder.${mode}`)}
      keyboardType="numbers-and-punctuation"
      selectTextOnFocus
      accessory={pickerButton}
    />
  );
}
