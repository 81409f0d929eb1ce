import { parseLocalDateTime } from "@traslia/shared/domain/input/parse-date";
import { InvalidInput } from "@traslia/shared/domain/input/parse-result";
import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useToday } from "@/hooks/use-now";
import { useFormatter } from "@/services/i18n/use-formatter";
import { SegmentedControl } from "../ui";
import { FieldFrame, type FieldProps } from "./field-frame";
import { FieldRow } from "./field-row";
import { PickerInput } from "./picker-input";
import { useParsedField } from "./use-parsed-field";

type Draft = { date: string; time: string };

type Props<Values extends FieldValues> = FieldProps<Values> & {
  /** `label` names the date. */
  timeLabel: string;
  /** Prefills the date while the field has no value. */
  defaultDate?: string;
};

/** Holds an instant, entered as date and time in the company's time zone. */
export function DateTimeField<Values extends FieldValues>({
  control,
  name,
  label,
  timeLabel,
  defaultDate,
  hint,
  isDisabled,
}: Props<Values>): ReactNode {
  const { t } = useTranslation();
  const { timeZone, formatDate, formatTime } = useFormatter();
  const today = useToday();
  const { inputRef, value, draft, error, setDraft, normalizeDraft } = useParsedField<Values, string, Draft>(
    { control, name },
    {
      parseDraft: ({ date, time }) =>
        date.trim() || time.trim() ? parseLocalDateTime(date, time, { timeZone, today }) : null,
      formatValue: (instant) =>
        instant
          ? { date: formatDate(instant), time: formatTime(instant) }
          : { date: defaultDate ? formatDate(defaultDate) : "", time: "" },
    },
  );
  const reading = parseLocalDateTime(draft.date, draft.time, { timeZone, today });
  const isDateUnreadable = reading instanceof InvalidInput && reading.code === "INVALID_DATE";
  const occurrences = reading instanceof InvalidInput && reading.code === "AMBIGUOUS_TIME" ? reading.params : undefined;
  const inputProps = { isDisabled, isInvalid: Boolean(error), onBlur: normalizeDraft };

  return (
    <FieldFrame hint={occurrences ? t("validation.AMBIGUOUS_TIME") : hint} error={error}>
      <FieldRow>
        <PickerInput
          {...inputProps}
          mode="date"
          ref={isDateUnreadable ? inputRef : undefined}
          label={label}
          value={draft.date}
          onChangeText={(date) => setDraft({ ...draft, date })}
        />
        <PickerInput
          {...inputProps}
          mode="time"
          ref={isDateUnreadable ? undefined : inputRef}
          label={timeLabel}
          value={draft.time}
          onChangeText={(time) => setDraft({ ...draft, time })}
        />
      </FieldRow>
      {occurrences && (
        <SegmentedControl
          label={t("validation.AMBIGUOUS_TIME")}
          value={value ?? ""}
          onChange={(instant) => setDraft(draft, instant)}
          options={[
            { value: String(occurrences.firstInstant), label: t("common.beforeClockChange") },
            { value: String(occurrences.secondInstant), label: t("common.afterClockChange") },
          ]}
        />
      )}
    </FieldFrame>
  );
}
