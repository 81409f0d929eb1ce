import { lazy, Suspense, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "../ui";
import { inputStyles } from "../ui/text-input";
import type { PickerProps } from "./picker-modal";

const PickerModal = lazy(() => import("./picker-modal"));

type Props = PickerProps & {
  /** Without it, the button is an icon that fits inside a text input. */
  label?: string;
  isDisabled?: boolean;
};

/** Opens a calendar or a clock. */
export function PickerButton({ label, isDisabled, ...pickerProps }: Props): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const iconProps = {
    isIconOnly: true,
    icon: pickerProps.mode === "date" ? "calendar-outline" : "time-outline",
    style: inputStyles.button,
  } as const;
  return (
    <>
      <Button
        variant="plain"
        label={label ?? t(`common.pick.${pickerProps.mode}`)}
        style={styles.labelled}
        {...(label === undefined && iconProps)}
        isDisabled={isDisabled}
        onPress={() => setOpen(true)}
      />
      <Suspense>{isOpen && <PickerModal {...pickerProps} onClose={() => setOpen(false)} />}</Suspense>
    </>
  );
}

const styles = StyleSheet.create({
  labelled: { paddingHorizontal: 0 },
});
