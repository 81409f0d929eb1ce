import { formatClockTime } from "@traslia/shared/domain/time/local-time";
import { DateTime } from "luxon";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DatePickerModal, enGB, es, registerTranslation, TimePickerModal } from "react-native-paper-dates";

registerTranslation("es", es);
registerTranslation("en-GB", enGB);

export type PickerProps = {
  mode: "date" | "time";
  /** `YYYY-MM-DD` or `HH:mm`, according to `mode`. */
  value: string | null;
  onPick: (value: string) => void;
};

type Props = PickerProps & { onClose: () => void };

export default function PickerModal({ mode, value, onPick, onClose }: Props): ReactNode {
  const { t, i18n } = useTranslation();
  const modalProps = {
    visible: true,
    locale: i18n.language === "en" ? "en-GB" : "es",
    label: t(`common.pick.${mode}`),
    onDismiss: onClose,
  };

  function pickValue(pickedValue: string | null | undefined): void {
    if (pickedValue) onPick(pickedValue);
    onClose();
  }

  if (mode === "time") {
    const [hours, minutes] = (value ?? "12:00").split(":").map(Number);
    return (
      <TimePickerModal
        {...modalProps}
        use24HourClock
        hours={hours}
        minutes={minutes}
        cancelLabel={t("common.cancel")}
        confirmLabel={t("common.accept")}
        onConfirm={(time) => pickValue(formatClockTime(time.hours, time.minutes))}
      />
    );
  }

  // The calendar works with dates in the device's time zone.
  const pickDate = ({ date }: { date: Date | undefined }): void =>
    pickValue(date && DateTime.fromJSDate(date).toISODate());
  return (
    <DatePickerModal
      {...modalProps}
      mode="single"
      startWeekOnMonday
      startYear={2000}
      endYear={2099}
      date={value ? DateTime.fromISO(value).toJSDate() : undefined}
      saveLabel={t("common.accept")}
      onConfirm={pickDate}
    />
  );
}
